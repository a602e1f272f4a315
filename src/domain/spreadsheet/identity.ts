import type { Owner, Pet } from '@/domain/entities';
import { foldText } from '@/domain/text';
import type { ImportedPet } from './petCells';

/** Relatives share a phone, so it takes the name as well to identify an owner. */
export function getOwnerKey({ name, phone }: Pick<Owner, 'name' | 'phone'>): string {
  return `${foldText(name)}|${phone}`;
}

export function getPetKey({ name, species }: Pick<Pet, 'name' | 'species'>): string {
  return `${foldText(name)}|${species}`;
}

export function mergeNotes(notes: string | null, addedNotes: string[]): string | null {
  const newNotes = addedNotes.filter((note) => !notes?.includes(note));
  return [notes, ...newNotes].filter(Boolean).join('\n') || null;
}

/** Two pets with one name are different animals when their rows contradict each other. */
export function areDetailsCompatible(first: ImportedPet, second: ImportedPet): boolean {
  const hasEstimatedBirth = first.isBirthDateEstimated || second.isBirthDateEstimated;
  const details = hasEstimatedBirth
    ? (['microchip', 'breed'] as const)
    : (['microchip', 'breed', 'birthDate'] as const);
  const isSexCompatible =
    first.sex === second.sex || first.sex === 'unknown' || second.sex === 'unknown';
  return (
    isSexCompatible &&
    details.every(
      (detail) =>
        !first[detail] || !second[detail] || foldText(first[detail]) === foldText(second[detail]),
    )
  );
}

/** As in a log of visits, the values of the more recent row win. */
export function mergePet(pet: ImportedPet, addedPet: ImportedPet, isAddedRowOlder: boolean): void {
  const rowsByAge = isAddedRowOlder ? [addedPet, pet] : [pet, addedPet];
  const knownValues = rowsByAge
    .flatMap(Object.entries)
    .filter(([, value]) => value && value !== 'unknown');
  Object.assign(pet, Object.fromEntries(knownValues), {
    notes: mergeNotes(pet.notes, addedPet.notes?.split('\n') ?? []),
  });
}
