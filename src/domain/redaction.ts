import { foldText } from './text';

const EMAIL_PATTERN = /\S+@\S+/g;
/** Seven or more digits, with any of the separators and direction marks that phones carry. */
const PHONE_PATTERN = /[+(]{0,2}\d(?:[\s().\-/\u2010-\u2015\u202a-\u202e]{0,3}\d){6,}/g;
const DATE_PATTERN = /^([0-3]?\d[-/.][01]?\d[-/.]20\d\d|20\d\d-[01]\d-[0-3]\d)$/;
const WORD_PATTERN = /[^\s\d.,;:¡!¿?()[\]{}"'“”‘’«»/\\_*+&=—–-]+/g;

const NAME_PARTICLES = ['de', 'del', 'la', 'las', 'el', 'los'];

/** Removes phone numbers, email addresses and each word of `ownerName`, ignoring case and accents. */
export function removeOwnerData(text: string, ownerName: string): string {
  const nameWords = (foldText(ownerName).match(WORD_PATTERN) ?? []).filter(
    (word) => word.length > 1 && !NAME_PARTICLES.includes(word),
  );
  return text
    .replace(EMAIL_PATTERN, '')
    .replace(PHONE_PATTERN, (digits) => (DATE_PATTERN.test(digits) ? digits : ''))
    .replace(WORD_PATTERN, (word) => (nameWords.includes(foldText(word)) ? '' : word))
    .replace(/ {2,}/g, ' ')
    .trim();
}
