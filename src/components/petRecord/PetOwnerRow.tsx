import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OwnerContactRow } from '@/components/owners/OwnerContactRow';
import { getPetOwner } from '@/domain/owners';
import {
  buildCampaignDraft,
  buildConfirmationDraft,
  buildReminderDraft,
} from '@/services/messageDrafts';
import type { PetOverview } from '@/services/overviews';

interface PetOwnerRowProps {
  overview: PetOverview;
}

export function PetOwnerRow({ overview }: PetOwnerRowProps): ReactElement {
  const { pet, nextAppointment, vaccination } = overview;
  const owner = getPetOwner(pet);
  const drafts = [
    nextAppointment && buildConfirmationDraft(nextAppointment),
    vaccination.nextReminder && buildReminderDraft({ ...vaccination.nextReminder, pet }),
    buildCampaignDraft(owner, [pet.name]),
  ].filter((draft) => draft !== null);

  return (
    <OwnerContactRow
      owner={owner}
      drafts={pet.deceasedOn ? [] : drafts}
      onPress={() => router.navigate(`/owners/${owner.id}`)}
    />
  );
}
