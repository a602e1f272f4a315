import { eq, inArray } from 'drizzle-orm';
import type { Connection } from './createDatabase';
import {
  appointments,
  careRecords,
  pets,
  reminders,
  treatments,
  weightMeasurements,
} from './schema';

export type DependentCounts = Record<
  'pets' | 'appointments' | 'careRecords' | 'treatments' | 'reminders' | 'weights',
  number
>;

export type DeletionTarget = { ownerId: string } | { petId: string };

/** Counts the rows that a deletion of `target` cascades to. */
export async function countDependents(
  connection: Connection,
  target: DeletionTarget,
): Promise<DependentCounts> {
  const isOwner = 'ownerId' in target;
  const isDeletedPet = isOwner ? eq(pets.ownerId, target.ownerId) : eq(pets.id, target.petId);
  const petIds = connection.select({ id: pets.id }).from(pets).where(isDeletedPet);
  return {
    pets: isOwner ? await connection.$count(pets, isDeletedPet) : 0,
    appointments: await connection.$count(appointments, inArray(appointments.petId, petIds)),
    careRecords: await connection.$count(careRecords, inArray(careRecords.petId, petIds)),
    treatments: await connection.$count(treatments, inArray(treatments.petId, petIds)),
    reminders: await connection.$count(reminders, inArray(reminders.petId, petIds)),
    weights: await connection.$count(weightMeasurements, inArray(weightMeasurements.petId, petIds)),
  };
}
