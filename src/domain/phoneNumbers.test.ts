import phoneCases from '@/__tests__/cases/phone-cases.json';
import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumbers';

it.each(phoneCases)('reads $region "$input" ($note)', ({ region, input, expectedE164 }) => {
  const phoneNumber = normalizePhoneNumber(input, region);

  expect(phoneNumber?.isValid ? phoneNumber.e164 : null).toBe(expectedE164);
});

it.each([
  ['ES', 'Móvil: 612345678 o 912345678', '+34612345678'],
  ['ES', '612345678 - 699887766', '+34612345678'],
  ['ES', '612345678 699887766', '+34612345678'],
  ['MX', '5215512345678', '+525512345678'],
  ['MX', '045 222 123 4567', '+522221234567'],
  ['AR', '0351/15 234-5678', '+5493512345678'],
])('reads %s "%s" as %s', (region, input, expectedE164) => {
  expect(normalizePhoneNumber(input, region)).toEqual({ e164: expectedE164, isValid: true });
});

it('accepts 8 to 15 digits that are not a valid number, and flags them', () => {
  expect(normalizePhoneNumber('612 345 67', 'ES')).toEqual({ e164: '+3461234567', isValid: false });
});

it.each(phoneCases.filter(({ expectedE164 }) => expectedE164))(
  'reads its own format of $expectedE164 back',
  ({ region, expectedE164 }) => {
    expect(normalizePhoneNumber(formatPhoneNumber(expectedE164, region), region).e164).toBe(
      expectedE164,
    );
  },
);
