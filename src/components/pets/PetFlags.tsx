import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common/Pill';
import type { PetSummary } from '@/domain/entities';

interface PetFlagsProps {
  pet: PetSummary;
}

/** The pills that go wherever a pet is shown: its warning note, and that it has died. */
export function PetFlags({ pet }: PetFlagsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!!pet.deceasedOn && (
        <Pill
          tone="neutral"
          icon="heart-outline"
          label={t(pet.sex === 'f' ? 'pets.deceasedFemale' : 'pets.deceased')}
        />
      )}
      {!!pet.warningNote && <Pill tone="danger" icon="warning" label={pet.warningNote} />}
    </>
  );
}
