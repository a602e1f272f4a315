import fc from 'fast-check';
import { formatAmount } from '@/i18n/numberFormats';
import { parseDecimal, parsePrice } from './numbers';
import { REGIONS } from './regions';

it.each([
  ['4,5', 4.5],
  ['4.5', 4.5],
  [',5', 0.5],
  [' 12 ', 12],
  ['4,5,1', null],
  ['1e3', null],
  ['-2', null],
])('parseDecimal reads "%s" as %s', (input, expected) => {
  expect(parseDecimal(input)).toBe(expected);
});

it.each([
  ['15.000', 1_500_000],
  ['15,000', 1_500_000],
  ['1.234,56', 123_456],
  ['1,234.5', 123_450],
  ['19,99', 1999],
  ['$ 45', 4500],
  ['0,125', null],
  ['12.3456', null],
  ['-5', null],
])('parsePrice reads "%s" as %s minor units', (input, expected) => {
  expect(parsePrice(input)).toBe(expected);
});

it('parsePrice reads back every formatted amount', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...REGIONS), (minorUnits, region) => {
      expect(parsePrice(formatAmount(minorUnits, region))).toBe(minorUnits);
    }),
    { seed: 1 },
  );
});
