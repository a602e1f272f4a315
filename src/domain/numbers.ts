import { WEIGHT_KG_RANGE } from '@/config/inputLimits';

/** Accepts a decimal comma or point, because decimal keypads offer only one of the two. */
export function parseDecimal(input: string): number | null {
  const text = input.trim();
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : null;
}

export const MINOR_UNITS_PER_UNIT = 100;

/** Returns minor units. A mark followed by exactly three digits groups thousands: `15.000`. */
export function parsePrice(input: string): number | null {
  const match = /^(\d+|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,](\d{0,2}))?$/.exec(
    input.replace(/[\s$€]/g, ''),
  );
  if (!match) return null;
  const [, units = '', fraction = ''] = match;
  return (
    Number(units.replace(/[.,]/g, '')) * MINOR_UNITS_PER_UNIT + Number(fraction.padEnd(2, '0'))
  );
}

export function splitPrice(minorUnits: number): { units: number; hundredths: number } {
  return {
    units: Math.floor(minorUnits / MINOR_UNITS_PER_UNIT),
    hundredths: minorUnits % MINOR_UNITS_PER_UNIT,
  };
}

/** Rounds to grams. Null when the weight is outside `WEIGHT_KG_RANGE`. */
export function toValidWeight(weightKg: number | null): number | null {
  const isInRange =
    weightKg !== null && weightKg >= WEIGHT_KG_RANGE.min && weightKg <= WEIGHT_KG_RANGE.max;
  return isInRange ? Number(weightKg.toFixed(3)) : null;
}
