import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';
import type { Region } from './regions';

export interface NormalizedPhoneNumber {
  e164: string;
  /** False when the number has 8 to 15 digits but does not exist in its country's plan. */
  isValid: boolean;
}

const MIN_DIGIT_COUNT = 8;
const MAX_DIGIT_COUNT = 15;

/** By calling code: prefixes that are no longer dialed but remain in address books. */
const RETIRED_PREFIXES: Record<string, RegExp> = {
  '52': /^(044|045|01|1)(?=\d{10}$)/,
  '56': /^0(?=\d{9}$)/,
};

/** A number with both the 9 and the 15. The parser turns the 15 into the 9. */
const ARGENTINE_DOUBLE_PREFIX = /^\+549(?=\d{12}$)/;

/** What people write between two numbers: punctuation, a spaced dash or a word. */
const NUMBER_SEPARATOR = /[/,;|\n]|\s-\s|[a-záéíóú]+/i;

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function parseNumber(text: string, region: Region): PhoneNumber | undefined {
  const dialedText = text
    .replace(/[^\d+]/g, '')
    .replace(/^00/, '+')
    .replace(ARGENTINE_DOUBLE_PREFIX, '+54');
  const phoneNumber = parsePhoneNumberFromString(dialedText, region);
  if (!phoneNumber) return undefined;

  const { countryCallingCode } = phoneNumber;
  const retiredPrefix = RETIRED_PREFIXES[countryCallingCode];
  let nationalNumber: string = phoneNumber.nationalNumber;
  if (retiredPrefix) nationalNumber = nationalNumber.replace(retiredPrefix, '');
  // WhatsApp needs the mobile 9, which Argentines omit when they dial locally.
  if (countryCallingCode === '54' && nationalNumber.length === 10 && phoneNumber.isValid()) {
    nationalNumber = `9${nationalNumber}`;
  }
  return parsePhoneNumberFromString(`+${countryCallingCode}${nationalNumber}`);
}

function normalizeSingleNumber(text: string, region: Region): NormalizedPhoneNumber | null {
  const phoneNumber = parseNumber(text, region);
  if (phoneNumber?.isValid()) return { e164: phoneNumber.number, isValid: true };

  // A spreadsheet drops the plus sign of an international number.
  const digits = text.replace(/\D/g, '');
  if (digits.startsWith(getCountryCallingCode(region))) {
    const internationalNumber = parseNumber(`+${digits}`, region);
    if (internationalNumber?.isValid()) return { e164: internationalNumber.number, isValid: true };
  }

  const hasAcceptedLength = digits.length >= MIN_DIGIT_COUNT && digits.length <= MAX_DIGIT_COUNT;
  return phoneNumber && hasAcceptedLength ? { e164: phoneNumber.number, isValid: false } : null;
}

/** For two numbers with only a space between them. */
function findLeadingNumber(text: string, region: Region): NormalizedPhoneNumber | null {
  const digitGroups = text.trim().split(/\s+/, MAX_DIGIT_COUNT);
  const candidates = digitGroups.map((_, index) =>
    normalizeSingleNumber(digitGroups.slice(0, index + 1).join(''), region),
  );
  return candidates.find((candidate) => candidate?.isValid) ?? null;
}

/** Of several numbers in `input`, the first counts. Returns null when there is no usable number. */
export function normalizePhoneNumber(input: string, region: Region): NormalizedPhoneNumber | null {
  const firstPart = input.split(NUMBER_SEPARATOR).find((part) => countDigits(part) > 0) ?? '';
  const firstNumber = normalizeSingleNumber(firstPart, region);
  if (firstNumber?.isValid) return firstNumber;

  // The separator can also stand inside one number, as in `0351/15 234-5678`.
  const wholeNumber = normalizeSingleNumber(input, region);
  if (wholeNumber?.isValid) return wholeNumber;
  return firstNumber ?? wholeNumber ?? findLeadingNumber(firstPart, region);
}

/** National format for a valid number of `region`, international format for any other. */
export function formatPhoneNumber(e164: string, region: Region): string {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber) return e164;
  const isNational = phoneNumber.country === region && phoneNumber.isValid();
  return isNational ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}

export function getDialingCode(region: Region): string {
  return `+${getCountryCallingCode(region)}`;
}

/** As dialed within its country, which in Argentina is not a substring of `e164`. */
export function formatNationalNumber(e164: string): string | null {
  return parsePhoneNumberFromString(e164)?.formatNational() ?? null;
}
