import { insertOwner, listOwnersByPhone } from '@/database/owners';
import type { PhoneContact } from '@/dependencies/contactReader';
import { normalizePhoneNumber } from '@/domain/phoneNumbers';
import type { Region } from '@/domain/regions';
import { buildSearchText, buildSortKey, splitSearchTerms } from '@/domain/text';
import type { WriteContext } from './runWrite';

export interface ImportableContact {
  id: string;
  name: string;
  phone: string;
  isPhoneValid: boolean;
  sortKey: string;
  searchText: string;
}

export interface ContactImportResult {
  importedCount: number;
  duplicateCount: number;
}

/** Keeps the contacts that have a usable number, preferring a valid one, in Spanish order. */
export function listImportableContacts(
  contacts: PhoneContact[],
  region: Region,
): ImportableContact[] {
  return contacts
    .flatMap((contact) => {
      const phoneNumbers = contact.phoneNumbers.flatMap(
        (text) => normalizePhoneNumber(text, region) ?? [],
      );
      const phoneNumber = phoneNumbers.find(({ isValid }) => isValid) ?? phoneNumbers[0];
      if (!phoneNumber) return [];
      const name = contact.name.trim() || phoneNumber.e164;
      return {
        id: contact.id,
        name,
        phone: phoneNumber.e164,
        isPhoneValid: phoneNumber.isValid,
        sortKey: buildSortKey(name),
        searchText: buildSearchText([name, phoneNumber.e164]),
      };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

export function searchContacts(contacts: ImportableContact[], query: string): ImportableContact[] {
  const terms = splitSearchTerms(query);
  return contacts.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
}

/** Skips a contact whose phone already belongs to an owner. */
export async function importContacts(
  { connection, now, createId }: WriteContext,
  contacts: ImportableContact[],
): Promise<ContactImportResult> {
  let importedCount = 0;
  for (const { name, phone } of contacts) {
    if ((await listOwnersByPhone(connection, phone)).length > 0) continue;
    await insertOwner(connection, { id: createId(), name, phone, notes: null, createdAt: now });
    importedCount += 1;
  }
  return { importedCount, duplicateCount: contacts.length - importedCount };
}
