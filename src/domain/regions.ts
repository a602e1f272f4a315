interface RegionFormat {
  currencySymbol: string;
  isCurrencySuffix: boolean;
  decimalMark: ',' | '.';
  paperSize: 'a4' | 'letter';
}

/** Stated here rather than read from `Intl`, whose output differs between iOS and Android. */
export const REGION_FORMATS = {
  AR: { currencySymbol: '$', isCurrencySuffix: false, decimalMark: ',', paperSize: 'a4' },
  BO: { currencySymbol: 'Bs', isCurrencySuffix: false, decimalMark: ',', paperSize: 'letter' },
  CL: { currencySymbol: '$', isCurrencySuffix: false, decimalMark: ',', paperSize: 'letter' },
  CO: { currencySymbol: '$', isCurrencySuffix: false, decimalMark: ',', paperSize: 'letter' },
  CR: { currencySymbol: '₡', isCurrencySuffix: false, decimalMark: ',', paperSize: 'letter' },
  CU: { currencySymbol: '$', isCurrencySuffix: false, decimalMark: '.', paperSize: 'letter' },
  EC: { currencySymbol: '$', isCurrencySuffix: false, decimalMark: ',', paperSize: 'a4' },
  SV: { currencySymbol: '$', isCurrencySuffix: false, decimalMark: '.', paperSize: 'letter' },
  ES: { currencySymbol: '€', isCurrencySuffix: true, decimalMark: ',', paperSize: 'a4' },
  US: { currencySymbol: '$', isCurrencySuffix: false, decimalMark: '.', paperSize: 'letter' },
  GT: { currencySymbol: 'Q', isCurrencySuffix: false, decimalMark: '.', paperSize: 'letter' },
  GQ: { currencySymbol: 'FCFA', isCurrencySuffix: true, decimalMark: ',', paperSize: 'a4' },
  HN: { currencySymbol: 'L', isCurrencySuffix: false, decimalMark: '.', paperSize: 'letter' },
  MX: { currencySymbol: '$', isCurrencySuffix: false, decimalMark: '.', paperSize: 'letter' },
  NI: { currencySymbol: 'C$', isCurrencySuffix: false, decimalMark: '.', paperSize: 'letter' },
  PA: { currencySymbol: 'B/.', isCurrencySuffix: false, decimalMark: '.', paperSize: 'letter' },
  PY: { currencySymbol: 'Gs.', isCurrencySuffix: false, decimalMark: ',', paperSize: 'a4' },
  PE: { currencySymbol: 'S/', isCurrencySuffix: false, decimalMark: '.', paperSize: 'a4' },
  PR: { currencySymbol: '$', isCurrencySuffix: false, decimalMark: '.', paperSize: 'letter' },
  DO: { currencySymbol: 'RD$', isCurrencySuffix: false, decimalMark: '.', paperSize: 'letter' },
  UY: { currencySymbol: '$', isCurrencySuffix: false, decimalMark: ',', paperSize: 'a4' },
  VE: { currencySymbol: 'Bs.', isCurrencySuffix: false, decimalMark: ',', paperSize: 'letter' },
} satisfies Record<string, RegionFormat>;

export type Region = keyof typeof REGION_FORMATS;

/** In the alphabetical order of their Spanish names. */
export const REGIONS = Object.keys(REGION_FORMATS) as [Region, ...Region[]];

const DEFAULT_REGION: Region = 'MX';

/** `regionCode` is the phone's, which can be missing or not a country (`419`). */
export function resolveRegion(regionCode: string | null): Region {
  return REGIONS.find((region) => region === regionCode) ?? DEFAULT_REGION;
}
