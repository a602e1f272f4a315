import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PetEditor } from '@/components/pets/PetEditor';
import { QuotaGate } from '@/components/plans/QuotaGate';

export default function NewPetRoute(): ReactElement {
  const { ownerId } = useLocalSearchParams<{ ownerId?: string }>();
  return (
    <QuotaGate resource="pets">
      <PetEditor pet={{ ownerId }} />
    </QuotaGate>
  );
}
