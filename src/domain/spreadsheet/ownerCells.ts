import type { Owner } from '@/domain/entities';
import { normalizePhoneNumber } from '@/domain/phoneNumbers';
import type { Region } from '@/domain/regions';
import { foldText } from '@/domain/text';
import type { RowReader } from './rowReader';
import { isTruncatedNumber } from './valueCells';

type OwnerIdentity = Pick<Owner, 'name' | 'phone'>;

function readPhone(row: RowReader, region: Region): string | null {
  return row.readValue('phone', (cell, header) => {
    // A number that was stored as a decimal ends in `.0`.
    const phoneNumber = isTruncatedNumber(cell)
      ? null
      : normalizePhoneNumber(cell.replace(/^(\d{8,})[.,]00?$/, '$1'), region);
    if (!phoneNumber) return null;
    if (!phoneNumber.isValid) row.reportError('suspiciousPhone', cell, header);
    // A second number or a remark would otherwise be lost.
    if (/[a-z/]/i.test(cell) || cell.replace(/\D/g, '').length > phoneNumber.e164.length + 2)
      row.keepInNotes(cell, header);
    return phoneNumber.e164;
  });
}

/** A row that repeats part of the owner above, or none of it, belongs to that owner. */
export function readOwnerIdentity(
  row: RowReader,
  previousOwner: OwnerIdentity | null,
  region: Region,
  placeholderName: string,
): OwnerIdentity {
  const name = row.getText('ownerName');
  const phone = readPhone(row, region);
  const hasSameName =
    row.isEmpty('ownerName') || foldText(name) === foldText(previousOwner?.name ?? '');
  const hasSamePhone = row.isEmpty('phone') || (phone !== null && phone === previousOwner?.phone);

  if (previousOwner && hasSameName && hasSamePhone) {
    if (!name && previousOwner.name !== placeholderName) row.addAssumption('ownerFromAbove');
    return previousOwner;
  }
  if (!name) row.addAssumption('noOwner');
  return { name: name || placeholderName, phone };
}
