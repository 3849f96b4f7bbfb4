import { LRUCache } from 'lru-cache';
import { searchKey } from './searchKey.js';

const englishNames = new Intl.DisplayNames('en', { type: 'region' });

// What people type that is neither the ISO code nor the official name.
const COUNTRY_ALIASES = {
  AE: ['uae'],
  CD: ['drc', 'dr congo'],
  CI: ['ivory coast'],
  CZ: ['czech republic'],
  GB: ['uk', 'britain', 'great britain'],
  KR: ['korea'],
  NL: ['holland', 'the netherlands'],
  TR: ['turkey'],
  US: ['usa', 'america', 'united states of america'],
};

// Postal abbreviations, where GeoNames numbers the regions instead. Those that are the start of
// the region's name (ON, VIC) need no entry.
const REGION_ALIASES = {
  'AU.01': 'act',
  'AU.02': 'nsw',
  'AU.03': 'nt',
  'AU.04': 'qld',
  'AU.05': 'sa',
  'AU.08': 'wa',
  'BR.03': 'ap',
  'BR.07': 'df',
  'BR.11': 'ms',
  'BR.14': 'mt',
  'BR.15': 'mg',
  'BR.17': 'pb',
  'BR.18': 'pr',
  'BR.21': 'rj',
  'BR.22': 'rn',
  'BR.23': 'rs',
  'BR.25': 'rr',
  'BR.26': 'sc',
  'BR.27': 'sp',
  'CA.01': 'ab',
  'CA.02': 'bc',
  'CA.03': 'mb',
  'CA.04': 'nb',
  'CA.05': 'nl',
  'CA.07': 'ns',
  'CA.09': 'pe',
  'CA.10': 'qc',
  'CA.11': 'sk',
};

export const countryName = (code) => englishNames.of(code);

function countryNames(code) {
  const { language } = new Intl.Locale('und', { region: code }).maximize();
  const localNames = new Intl.DisplayNames([language, 'en'], { type: 'region' });
  return [code, countryName(code), localNames.of(code), ...(COUNTRY_ALIASES[code] ?? [])];
}

const countryKeys = new LRUCache({
  max: 300,
  memoMethod: (code) => countryNames(code).map(searchKey),
});

/** Whether `text` (a search key) names the town's region, its country, or one and then the other. */
export function liesIn({ region, regionCode, countryCode }, text) {
  const countries = countryKeys.memo(countryCode);
  const regions = [region, regionCode, REGION_ALIASES[`${countryCode}.${regionCode}`]]
    .filter(Boolean)
    .map(searchKey);
  const both = regions.flatMap((first) => countries.map((second) => `${first} ${second}`));
  return [...countries, ...both].some((label) => label.startsWith(text));
}
