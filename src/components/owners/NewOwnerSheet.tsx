import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/common/form/FormSheet';
import { ContactAccessButton } from '@/components/contacts/ContactAccessButton';
import { ContactSheet } from '@/components/contacts/ContactSheet';
import { useSaveOwner } from '@/hooks/owners';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ImportableContact } from '@/services/contacts';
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
  const contactSheet = useDisclosure();

  function fillFromContact({ name, phone }: ImportableContact): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('name', name, options);
    form.setValue('phone', phone, options);
    contactSheet.close();
  }

  return (
    <FormSheet
      title={t('owners.new')}
      submitLabel={t('owners.save')}
      form={form}
      onSubmit={saveOwner}
      onSaved={onSelect}
      onClose={onClose}
    >
      <ContactAccessButton onGranted={contactSheet.open} />
      <OwnerFields
        form={form}
        existingOwnerLabel={t('owners.useExisting')}
        onSelectExistingOwner={onSelect}
      />
      {contactSheet.isOpen && (
        <ContactSheet onSelect={fillFromContact} onClose={contactSheet.close} />
      )}
    </FormSheet>
  );
}
