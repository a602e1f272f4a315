import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { LinkButton } from '@/components/common/LinkButton';
import { SearchSheet } from '@/components/common/SearchSheet';
import { capitalizeText } from '@/domain/text';
import { openPaywall, useRemainingQuotaQuery } from '@/hooks/plan';
import { NewPetSheet } from './NewPetSheet';
import { PetList } from './PetList';

interface PetPickerSheetProps {
  onSelect: (petId: string) => void;
  onClose: () => void;
}

/** Picks a pet, or creates one without leaving the form beneath. */
export function PetPickerSheet({ onSelect, onClose }: PetPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: remainingPetCount } = useRemainingQuotaQuery('pets');
  const [newPetName, setNewPetName] = useState<string | null>(null);

  function startNewPet(query: string): void {
    if (remainingPetCount === 0) openPaywall('pets');
    else setNewPetName(/^[+\d]/.test(query) ? '' : capitalizeText(query));
  }

  if (newPetName !== null)
    return <NewPetSheet name={newPetName} onSaved={onSelect} onClose={() => setNewPetName(null)} />;

  const emptyState = (
    <EmptyState isCompact title={t('pets.empty.title')} message={t('pets.empty.message')} />
  );
  return (
    <SearchSheet
      title={t('pets.choose')}
      searchLabel={t('pets.search')}
      renderAction={(query) => (
        <LinkButton icon="add" label={t('pets.new')} onPress={() => startNewPet(query)} />
      )}
      renderResults={(query) => (
        <PetList
          query={query}
          includesDeceased={false}
          emptyState={emptyState}
          onSelect={onSelect}
        />
      )}
      onClose={onClose}
    />
  );
}
