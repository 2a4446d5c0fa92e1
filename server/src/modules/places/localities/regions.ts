import { states } from 'zipcodes';
import { toCityKey } from './localityKeys.ts';

/** `adminCode` is the GeoNames code of the state, province or nation. */
export type CityRegion = { country: string; adminCode: string };

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRY_ALIASES: Record<string, string[]> = { US: ['USA'], GB: ['UK', 'Great Britain'] };

const DIVISION_NAMES: Record<string, string[]> = {
  'AU.01': ['ACT', 'Australian Capital Territory'],
  'AU.02': ['NSW', 'New South Wales'],
  'AU.03': ['NT', 'Northern Territory'],
  'AU.04': ['QLD', 'Queensland'],
  'AU.05': ['SA', 'South Australia'],
  'AU.06': ['TAS', 'Tasmania'],
  'AU.07': ['VIC', 'Victoria'],
  'AU.08': ['WA', 'Western Australia'],
  'CA.01': ['AB', 'Alberta'],
  'CA.02': ['BC', 'British Columbia'],
  'CA.03': ['MB', 'Manitoba'],
  'CA.04': ['NB', 'New Brunswick'],
  'CA.05': ['NL', 'Newfoundland'],
  'CA.07': ['NS', 'Nova Scotia'],
  'CA.08': ['ON', 'Ontario'],
  'CA.09': ['PE', 'Prince Edward Island'],
  'CA.10': ['QC', 'Quebec'],
  'CA.11': ['SK', 'Saskatchewan'],
  'GB.ENG': ['England'],
  'GB.NIR': ['Northern Ireland'],
  'GB.SCT': ['Scotland'],
  'GB.WLS': ['Wales'],
};

function listDivisionNames({ country, adminCode }: CityRegion): string[] {
  if (country === 'US') return [adminCode, states.abbr[adminCode] ?? adminCode];
  return DIVISION_NAMES[`${country}.${adminCode}`] ?? [];
}

function listCountryNames(country: string): string[] {
  return [COUNTRY_NAMES.of(country) ?? country, ...(COUNTRY_ALIASES[country] ?? [])];
}

/** Returns the keys of the names of `countries` and of every known state, province and nation. */
export function listRegionKeys(countries: string[]): string[] {
  return [
    ...countries.flatMap(listCountryNames),
    ...Object.entries(states.abbr).flat(),
    ...Object.values(DIVISION_NAMES).flat(),
  ].map(toCityKey);
}

/** Returns "MA" in the US, "ON, Canada" in Canada and Australia, and otherwise the country. */
export function formatRegion(region: CityRegion): string {
  const { country, adminCode } = region;
  if (country === 'US') return adminCode;
  const countryName = COUNTRY_NAMES.of(country) ?? country;
  const [abbreviation] = ['AU', 'CA'].includes(country) ? listDivisionNames(region) : [];
  return abbreviation ? `${abbreviation}, ${countryName}` : countryName;
}

/** True when `text` names the division of `region`, its country, or both in that order. */
export function matchesRegion(region: CityRegion, text: string): boolean {
  const countryNames = [region.country, ...listCountryNames(region.country)];
  const key = toCityKey(text);
  return ['', ...listDivisionNames(region)].some((divisionName) =>
    ['', ...countryNames].some((countryName) => toCityKey(`${divisionName}${countryName}`) === key),
  );
}
