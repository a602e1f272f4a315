import { splitPrice } from '@/domain/numbers';
import { REGION_FORMATS, type Region } from '@/domain/regions';
import { t } from './index';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_YEAR = 365;

function formatDecimal(value: number, region: Region): string {
  return String(Number(value.toFixed(3))).replace('.', REGION_FORMATS[region].decimalMark);
}

/** The text of an input that holds `value`. */
export function formatDecimalInput(value: number | null | undefined, region: Region): string {
  return typeof value === 'number' ? formatDecimal(value, region) : '';
}

export function formatWeight(weightKg: number, region: Region): string {
  return `${formatDecimal(weightKg, region)}\u00a0${t('units.kg')}`;
}

/** "15.000" or "45,50": `parsePrice` reads it back to the same value. */
export function formatAmount(minorUnits: number, region: Region): string {
  const { decimalMark } = REGION_FORMATS[region];
  const { units, hundredths } = splitPrice(minorUnits);
  const groupedUnits = String(units).replace(/\B(?=(\d{3})+$)/g, decimalMark === ',' ? '.' : ',');
  return hundredths === 0
    ? groupedUnits
    : `${groupedUnits}${decimalMark}${String(hundredths).padStart(2, '0')}`;
}

export function formatPrice(minorUnits: number, region: Region): string {
  const { currencySymbol, isCurrencySuffix } = REGION_FORMATS[region];
  const amount = formatAmount(minorUnits, region);
  return isCurrencySuffix ? `${amount}\u00a0${currencySymbol}` : `${currencySymbol}\u00a0${amount}`;
}

export function formatMinutes(minuteCount: number): string {
  return `${minuteCount} ${t('units.minute')}`;
}

/** "45 min", "1 h" or "1 h 30 min" */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  return [hours > 0 && `${hours} ${t('units.hour')}`, minutes > 0 && formatMinutes(minutes)]
    .filter(Boolean)
    .join(' ');
}

/** "21 días" or "3 años" */
export function formatInterval(intervalDays: number): string {
  if (intervalDays % DAYS_PER_YEAR === 0)
    return t('units.years', { count: intervalDays / DAYS_PER_YEAR });
  return t('units.days', { count: intervalDays });
}

/** "Una vez", "Cada año" or "Cada 30 días" */
export function formatRepetition(intervalDays: number): string {
  if (intervalDays === 0) return t('reminders.once');
  if (intervalDays === 1) return t('reminders.daily');
  if (intervalDays === DAYS_PER_YEAR) return t('reminders.yearly');
  return t('reminders.every', { interval: formatInterval(intervalDays) });
}
