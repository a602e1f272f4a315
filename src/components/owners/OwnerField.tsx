import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { SelectField } from '@/components/common/form/SelectField';
import { LinkButton } from '@/components/common/LinkButton';
import { SearchSheet } from '@/components/common/SearchSheet';
import { useOwnerQuery } from '@/hooks/owners';
import { useDisclosure } from '@/hooks/useDisclosure';
import { NewOwnerSheet } from './NewOwnerSheet';
import { OwnerList } from './OwnerList';

interface OwnerFieldProps {
  ownerId: string;
  error?: string;
  onChange: (ownerId: string) => void;
}

/** Picks an owner, or creates one without leaving the form beneath. */
export function OwnerField({ ownerId, error, onChange }: OwnerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: owner } = useOwnerQuery(ownerId);
  const picker = useDisclosure();
  const [newOwnerQuery, setNewOwnerQuery] = useState<string | null>(null);

  function startNewOwner(query: string): void {
    picker.close();
    setNewOwnerQuery(query);
  }

  function selectOwner(selectedOwnerId: string): void {
    onChange(selectedOwnerId);
    picker.close();
    setNewOwnerQuery(null);
  }

  const emptyState = (
    <EmptyState
      isCompact
      appearance={{ icon: 'people', tone: 'primary' }}
      title={t('owners.empty.title')}
      message={t('owners.empty.message')}
    />
  );
  return (
    <>
      <SelectField
        label={t('owners.owner')}
        action={{ label: t('owners.new'), icon: 'add', onPress: () => startNewOwner('') }}
        value={owner?.name}
        error={error}
        placeholder={t('owners.choose')}
        icon="chevron-forward"
        onPress={picker.open}
      />
      {picker.isOpen && (
        <SearchSheet
          title={t('owners.choose')}
          searchLabel={t('owners.search')}
          renderAction={(query) => (
            <LinkButton icon="add" label={t('owners.add')} onPress={() => startNewOwner(query)} />
          )}
          renderResults={(query) => (
            <OwnerList query={query} emptyState={emptyState} onSelect={selectOwner} />
          )}
          onClose={picker.close}
        />
      )}
      {newOwnerQuery !== null && (
        <NewOwnerSheet
          query={newOwnerQuery}
          onSelect={selectOwner}
          onClose={() => setNewOwnerQuery(null)}
        />
      )}
    </>
  );
}
