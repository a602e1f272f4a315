import { cancelFutureAppointments } from '@/database/pendingAppointments';
import { findOwner, refreshOwnerLastVisit } from '@/database/owners';
import { replacePetPhoto } from '@/database/petPhotos';
import {
  deletePetRow,
  findPet,
  insertPet,
  updatePet,
  updatePetDeceasedOn,
  type PetAttributes,
} from '@/database/pets';
import { upsertWeightMeasurement } from '@/database/weightMeasurements';
import { RecordNotFoundError } from '@/domain/errors';
import { assertQuotaAvailable } from './planLimits';
import type { WriteContext } from './runWrite';

export interface PetInput extends PetAttributes {
  /** Absent for a new pet. */
  id?: string;
  /** Recorded as today's measurement when it differs from the latest one. */
  weightKg: number | null;
  /** A base64 JPEG replaces the photo, null removes it, and undefined keeps it. */
  photo?: string | null;
}

/** Returns the pet's id. */
export async function savePet(
  context: WriteContext,
  { id, weightKg, photo, ...fields }: PetInput,
): Promise<string> {
  const { connection, now, today, createId } = context;
  const owner = await findOwner(connection, fields.ownerId);
  if (!owner) throw new RecordNotFoundError('owners', fields.ownerId);

  const petId = id ?? createId();
  const storedPet = await findPet(connection, petId);
  if (storedPet) {
    await updatePet(connection, { ...fields, id: petId }, owner);
  } else {
    await assertQuotaAvailable(context, 'pets');
    await insertPet(connection, { ...fields, id: petId, createdAt: now }, owner);
  }

  if (storedPet && storedPet.ownerId !== owner.id) {
    await refreshOwnerLastVisit(connection, storedPet.ownerId);
    await refreshOwnerLastVisit(connection, owner.id);
  }
  if (weightKg !== null && weightKg !== storedPet?.weightKg) {
    await upsertWeightMeasurement(connection, {
      id: createId(),
      petId,
      measuredOn: today,
      weightKg,
      appointmentId: null,
    });
  }
  if (photo !== undefined) await replacePetPhoto(connection, petId, photo);
  return petId;
}

export async function deletePet({ connection }: WriteContext, petId: string): Promise<void> {
  const pet = await findPet(connection, petId);
  if (!pet) return;
  await deletePetRow(connection, petId);
  await refreshOwnerLastVisit(connection, pet.ownerId);
}

/** The pet's reminders stay stored and hidden, so that `unmarkPetDeceased` brings them back. */
export async function markPetDeceased(
  { connection, now, today }: WriteContext,
  petId: string,
): Promise<void> {
  await updatePetDeceasedOn(connection, petId, today);
  await cancelFutureAppointments(connection, petId, now);
}

export function unmarkPetDeceased({ connection }: WriteContext, petId: string): Promise<void> {
  return updatePetDeceasedOn(connection, petId, null);
}
