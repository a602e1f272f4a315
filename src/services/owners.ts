import { insertOwner, updateOwner, type OwnerAttributes } from '@/database/owners';
import { refreshPetSearchText } from '@/database/pets';
import type { WriteContext } from './runWrite';

export interface OwnerInput extends OwnerAttributes {
  /** Absent for a new owner. */
  id?: string;
}

/** Returns the owner's id. */
export async function saveOwner(
  { connection, now, createId }: WriteContext,
  { id, ...fields }: OwnerInput,
): Promise<string> {
  if (id) {
    await updateOwner(connection, id, fields);
    await refreshPetSearchText(connection, id, fields);
    return id;
  }
  const ownerId = createId();
  await insertOwner(connection, { ...fields, id: ownerId, createdAt: now });
  return ownerId;
}
