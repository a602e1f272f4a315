import { foldText } from './text';

const EMAIL_PATTERN = /\S+@\S+/g;
/** Seven or more digits, with any of the separators and direction marks that phones carry. */
const PHONE_PATTERN = /\+?\d(?:[\s().\-/\u2010-\u2015\u202a-\u202e]{0,3}\d){6,}/g;
const DATE_PATTERN = /^([0-3]?\d[-/.][01]?\d[-/.]20\d\d|20\d\d-[01]\d-[0-3]\d)$/;
/** A temperature such as `39.5` or a cell count such as `4.500.000`, which do not start a phone. */
const MEASUREMENT_PATTERN = /\b(?:\d{1,3}\.\d(?:00)?|\d\.\d{3}\.000)\b(?!\.\d)/;
const NUMBER_PATTERN = new RegExp(`(${MEASUREMENT_PATTERN.source})|${PHONE_PATTERN.source}`, 'g');
const WORD_PATTERN = /[^\s\d.,;:¡!¿?()[\]{}"'“”‘’«»/\\_*+&=—–-]+/g;

const NAME_PARTICLES = ['de', 'del', 'la', 'las', 'el', 'los'];

/** Removes phone numbers, email addresses and each word of `ownerName`, ignoring case and accents. */
export function removeOwnerData(text: string, ownerName: string): string {
  const nameWords = (foldText(ownerName).match(WORD_PATTERN) ?? []).filter(
    (word) => word.length > 1 && !NAME_PARTICLES.includes(word),
  );
  return text
    .replace(EMAIL_PATTERN, '')
    .replace(NUMBER_PATTERN, (digits, measurement) =>
      measurement || DATE_PATTERN.test(digits) ? digits : '',
    )
    .replace(WORD_PATTERN, (word) => (nameWords.includes(foldText(word)) ? '' : word))
    .replace(/ {2,}/g, ' ')
    .trim();
}
