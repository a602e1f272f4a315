import { MIN_DATE } from '@/config/inputLimits';
import { estimateBirthDate, MONTHS_PER_YEAR } from '@/domain/ages';
import type { LocalDate } from '@/domain/dates';
import type { Sex, Species } from '@/domain/entities';
import { parseDecimal, toValidWeight } from '@/domain/numbers';
import { foldText } from '@/domain/text';
import { foldHeader } from './headers';

const KILOGRAMS_PER_UNIT: [RegExp, number][] = [
  [/\b(k|kgs?|kgrs?|kilos?|kilogram[a-z]*)\b/, 1],
  [/\b(g|grs?|gram[a-z]*)\b/, 0.001],
  [/\b(lbs?|libras?|pounds?)\b/, 0.45359237],
];

const MONTHS_PER_UNIT: [RegExp, number][] = [
  [/\b(a|anos?|anios?|years?|yrs?)\b/, MONTHS_PER_YEAR],
  [/\b(m|mes|meses|months?|mo)\b/, 1],
  [/\b(s|sem|semanas?|weeks?)\b/, 0.23],
  [/\b(d|dias?|days?)\b/, 0.033],
];

const BLANK_CELL =
  /^([-–—?.]*|n\/?a|n\/d|s\/[dn]|null|#n\/[ad]|sin datos?|no tiene|desconocid[oa]|no se sabe|unknown)$/i;
/** What Excel leaves of a long number. Its last digits are gone. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;

export function isBlankCell(cell: string): boolean {
  return BLANK_CELL.test(cell);
}

export function isTruncatedNumber(cell: string): boolean {
  return SCIENTIFIC_NOTATION.test(cell);
}

function findUnitFactor(units: [RegExp, number][], text: string): number | undefined {
  return units.find(([pattern]) => pattern.test(text))?.[1];
}

/** In kilograms. The unit comes from the cell, or else from `header`. */
export function readWeightCell(cell: string, header = ''): number | null {
  const [, amountText = '', unit = ''] =
    /^([\d.,]+) ?([a-z]*)\.?$/.exec(foldText(cell).replace(/['’]/, ',')) ?? [];
  const factor = unit
    ? findUnitFactor(KILOGRAMS_PER_UNIT, unit)
    : (findUnitFactor(KILOGRAMS_PER_UNIT, foldHeader(header)) ?? 1);
  // Only grams run into the thousands, so only there does `1.200` group digits.
  const amount = parseDecimal(
    factor === 0.001 ? amountText.replace(/[.,](?=\d{3}$)/, '') : amountText,
  );
  return amount === null || !factor ? null : toValidWeight(amount * factor);
}

/** The estimated birth date. A bare number is in the unit of `header`, or else in years. */
export function readAgeCell(cell: string, header: string, today: LocalDate): LocalDate | null {
  const text = foldText(cell)
    .replace(/(anos?) y medio/, '$1 6 meses')
    .replace(/ y |, |aprox\w*\.?|~/g, ' ');
  const termPattern = /(\d{1,3}(?:[.,]\d+)?)(?!\d) ?([a-z]*)\.?/g;
  const terms = [...text.matchAll(termPattern)];
  if (terms.length === 0 || text.replace(termPattern, '').trim() !== '') return null;

  const defaultFactor =
    terms.length === 1
      ? (findUnitFactor(MONTHS_PER_UNIT, foldHeader(header)) ?? MONTHS_PER_YEAR)
      : undefined;
  let monthCount = 0;
  for (const [, amount = '', unit] of terms) {
    const factor = unit ? findUnitFactor(MONTHS_PER_UNIT, unit) : defaultFactor;
    if (!factor) return null;
    monthCount += (parseDecimal(amount) ?? 0) * factor;
  }
  const birthDate = estimateBirthDate({ count: monthCount, unit: 'months' }, today);
  return birthDate >= MIN_DATE ? birthDate : null;
}

export function readSexCell(cell: string): Sex | null {
  const text = foldText(cell);
  if (/^(m|mc|me|macho|masc|masculino|male)\b|^♂/.test(text)) return 'm';
  return /^(h|hc|he|f|hembra|fem|femenin[oa]|female)\b|^♀/.test(text) ? 'f' : null;
}

/** `C` is "canino", unless the column has English initials. */
export function readSpeciesCell(cell: string, hasEnglishInitials: boolean): Species {
  const text = foldText(cell);
  if (text === 'c') return hasEnglishInitials ? 'cat' : 'dog';
  if (/^(p|d|can|perr(it)?[oa]s?|canin[oae]s?|dogs?|cachorr[oa])\b/.test(text)) return 'dog';
  return /^(g|f|fel|gat(it)?[oa]s?|felin[oae]s?|cats?)\b/.test(text) ? 'cat' : 'other';
}

/** "Canina" and "felina" agree with "especie", so they say nothing about the animal. */
export function readSexOfSpeciesCell(cell: string): Sex | null {
  const [, ending] = /^(?:perr|gat|conej)(?:it)?([oa])\b/.exec(foldText(cell)) ?? [];
  if (!ending) return null;
  return ending === 'a' ? 'f' : 'm';
}
