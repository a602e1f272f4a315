import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldBinding } from '@/components/common/form/fieldBinding';
import { SelectField } from '@/components/common/form/SelectField';
import { usePetQuery } from '@/hooks/pets';
import { useDisclosure } from '@/hooks/useDisclosure';
import { PetBanner } from './PetBanner';
import { PetPickerSheet } from './PetPickerSheet';

interface PetFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  isLocked?: boolean;
}

/** Holds a pet's id. With none, it starts with its picker open, which saves a tap. */
export function PetField<Values extends FieldValues, Output>({
  control,
  name,
  isLocked,
}: PetFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { data: pet, isPending } = usePetQuery(field.value);
  const picker = useDisclosure(!field.value);

  function selectPet(petId: string): void {
    field.onChange(petId);
    picker.close();
  }

  return (
    <>
      {pet ? (
        <PetBanner
          pet={pet}
          action={isLocked ? undefined : { label: t('common.change'), onPress: picker.open }}
        />
      ) : (
        <SelectField
          label={t('pets.pet')}
          value={undefined}
          placeholder={t(field.value && isPending ? 'common.loading' : 'pets.choose')}
          error={fieldState.error?.message}
          icon="search"
          onPress={picker.open}
        />
      )}
      {picker.isOpen && <PetPickerSheet onSelect={selectPet} onClose={picker.close} />}
    </>
  );
}
