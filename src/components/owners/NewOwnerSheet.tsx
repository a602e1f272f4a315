import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/common/form/FormSheet';
import { useSaveOwner } from '@/hooks/owners';
import { OwnerFields } from './OwnerFields';
import { useOwnerEditorForm } from './useOwnerEditorForm';

interface NewOwnerSheetProps {
  /** What the user searched for: a name or a phone. */
  query: string;
  onSelect: (ownerId: string) => void;
  onClose: () => void;
}

export function NewOwnerSheet({ query, onSelect, onClose }: NewOwnerSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useOwnerEditorForm(/^[+\d]/.test(query) ? { phone: query } : { name: query });
  const saveOwner = useSaveOwner();

  return (
    <FormSheet
      title={t('owners.new')}
      submitLabel={t('owners.save')}
      form={form}
      onSubmit={saveOwner}
      onSaved={onSelect}
      onClose={onClose}
    >
      <OwnerFields
        form={form}
        existingOwnerLabel={t('owners.useExisting')}
        onSelectExistingOwner={onSelect}
      />
    </FormSheet>
  );
}
