import type { Owner, PetSummary } from './entities';

export type OwnerContact = Pick<Owner, 'id' | 'name' | 'phone'>;

export function getPetOwner({ ownerId, ownerName, ownerPhone }: PetSummary): OwnerContact {
  return { id: ownerId, name: ownerName, phone: ownerPhone };
}
