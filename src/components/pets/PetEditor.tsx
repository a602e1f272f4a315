import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/form/FormScreen';
import { goBack } from '@/components/common/goBack';
import { showToast } from '@/components/common/showToast';
import type { PetDetail } from '@/domain/entities';
import { useSavePet } from '@/hooks/pets';
import { PetFields } from './PetFields';
import { usePetEditorForm } from './usePetEditorForm';

interface PetEditorProps {
  /** Without an `id`, the values that a new pet starts with. */
  pet: Partial<PetDetail>;
}

export function PetEditor({ pet }: PetEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = usePetEditorForm(pet);
  const savePet = useSavePet();

  function handleSaved(petId: string): void {
    showToast(t('pets.saved'));
    if (pet.id) goBack();
    else router.replace(`/pets/${petId}`);
  }

  return (
    <FormScreen
      title={t(pet.id ? 'pets.edit' : 'pets.new')}
      submitLabel={t('pets.save')}
      form={form}
      onSubmit={(input) => savePet({ ...input, id: pet.id })}
      onSaved={handleSaved}
    >
      <PetFields form={form} petId={pet.id} />
    </FormScreen>
  );
}
