import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/form/FormScreen';
import { goBack } from '@/components/common/goBack';
import { showToast } from '@/components/common/showToast';
import { ContactAccessButton } from '@/components/contacts/ContactAccessButton';
import type { Owner } from '@/domain/entities';
import { useSaveOwner } from '@/hooks/owners';
import { OwnerFields } from './OwnerFields';
import { useOwnerEditorForm } from './useOwnerEditorForm';

interface OwnerEditorProps {
  /** Absent for a new owner. */
  owner?: Owner;
}

export function OwnerEditor({ owner }: OwnerEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useOwnerEditorForm(owner ?? {});
  const saveOwner = useSaveOwner();

  function handleSaved(ownerId: string): void {
    showToast(t('owners.saved'));
    if (owner) goBack();
    else router.replace(`/owners/${ownerId}`);
  }

  return (
    <FormScreen
      title={t(owner ? 'owners.edit' : 'owners.new')}
      submitLabel={t('owners.save')}
      form={form}
      onSubmit={(input) => saveOwner({ ...input, id: owner?.id })}
      onSaved={handleSaved}
    >
      {!owner && <ContactAccessButton onGranted={() => router.navigate('/owners/contacts')} />}
      <OwnerFields
        form={form}
        ownerId={owner?.id}
        existingOwnerLabel={t('common.openRecord')}
        onSelectExistingOwner={(ownerId) => router.navigate(`/owners/${ownerId}`)}
      />
    </FormScreen>
  );
}
