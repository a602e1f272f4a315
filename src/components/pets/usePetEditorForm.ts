import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { calculateAge } from '@/domain/ages';
import type { PetDetail } from '@/domain/entities';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/useClock';
import { formatDecimalInput } from '@/i18n/numberFormats';
import type { PetInput } from '@/services/pets';
import { buildPetSchema, type PetValues } from '@/validation/petSchema';

export type PetEditorForm = UseFormReturn<PetValues, unknown, PetInput>;

/** `pet` is a stored pet, or the values that a new one starts with. */
export function usePetEditorForm(pet: Partial<PetDetail>): PetEditorForm {
  const { region } = useSettings();
  const today = useToday();
  const age = pet.birthDate ? calculateAge(pet.birthDate, today) : null;

  return useForm({
    resolver: zodResolver(buildPetSchema(today)),
    defaultValues: {
      name: pet.name ?? '',
      ownerId: pet.ownerId ?? '',
      species: pet.species ?? 'dog',
      breed: pet.breed ?? '',
      sex: pet.sex ?? 'unknown',
      birth: {
        isEstimated: !pet.birthDate || Boolean(pet.isBirthDateEstimated),
        date: pet.birthDate ?? '',
        ageCount: age ? String(age.count) : '',
        ageUnit: age?.unit ?? 'years',
      },
      weightKg: formatDecimalInput(pet.weightKg, region),
      warningNote: pet.warningNote ?? '',
      microchip: pet.microchip ?? '',
      notes: pet.notes ?? '',
      photo: undefined,
    },
  });
}
