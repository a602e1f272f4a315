import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/common/form/FormSheet';
import { useSavePet } from '@/hooks/pets';
import { PetFields } from './PetFields';
import { usePetEditorForm } from './usePetEditorForm';

interface NewPetSheetProps {
  name: string;
  onSaved: (petId: string) => void;
  onClose: () => void;
}

export function NewPetSheet({ name, onSaved, onClose }: NewPetSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = usePetEditorForm({ name });
  const savePet = useSavePet();

  return (
    <FormSheet
      title={t('pets.new')}
      submitLabel={t('pets.save')}
      form={form}
      onSubmit={savePet}
      onSaved={onSaved}
      onClose={onClose}
    >
      <PetFields form={form} />
    </FormSheet>
  );
}
