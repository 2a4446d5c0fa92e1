import type { Condition } from '../profiles/conditions.ts';
import { toComparisonKey } from '../text/toComparisonKey.ts';

type Analyte = {
  /** English. */
  name: string;
  aliases: readonly string[];
  /** In g/mol. Null when molar and mass concentrations do not convert. */
  molarMass: number | null;
  /** The units to offer. */
  units: readonly string[];
};

function defineAnalyte(
  name: string,
  molarMass: number | null,
  aliases: string[],
  units = ['µmol/L', 'mg/dL'],
): Analyte {
  return { name, molarMass, aliases, units };
}

export const ANALYTES = {
  phenylalanine: defineAnalyte('Phenylalanine', 165.19, ['Phe', 'phenylalanin']),
  tyrosine: defineAnalyte('Tyrosine', 181.19, ['Tyr', 'tyrosin']),
  leucine: defineAnalyte('Leucine', 131.17, ['Leu', 'leucin']),
  isoleucine: defineAnalyte('Isoleucine', 131.17, ['Ile', 'isoleucin']),
  valine: defineAnalyte('Valine', 117.15, ['Val', 'valin']),
  alloisoleucine: defineAnalyte('Alloisoleucine', 131.17, ['allo-Ile']),
  totalHomocysteine: defineAnalyte(
    'Total homocysteine',
    135.18,
    ['tHcy', 'Hcy', 'homocysteine', 'homocysteine, total'],
    ['µmol/L', 'mg/L', 'mg/dL'],
  ),
  methionine: defineAnalyte('Methionine', 149.21, ['Met', 'methionin']),
  succinylacetone: defineAnalyte('Succinylacetone', 158.15, ['SUAC']),
  ammonia: defineAnalyte('Ammonia', 17.031, ['NH3'], ['µmol/L', 'µg/dL']),
  methylmalonicAcid: defineAnalyte(
    'Methylmalonic acid',
    118.09,
    ['MMA', 'methylmalonate'],
    ['µmol/L', 'nmol/L', 'mg/dL'],
  ),
  glycine: defineAnalyte('Glycine', 75.07, ['Gly']),
  freeCarnitine: defineAnalyte('Free carnitine', null, ['C0', 'carnitine, free'], ['µmol/L']),
  glutamine: defineAnalyte('Glutamine', 146.15, ['Gln']),
  arginine: defineAnalyte('Arginine', 174.2, ['Arg']),
  citrulline: defineAnalyte('Citrulline', 175.19, ['Cit']),
  lysine: defineAnalyte('Lysine', 146.19, ['Lys']),
  weight: defineAnalyte('Weight', null, ['body weight'], ['kg', 'lb']),
  height: defineAnalyte('Height', null, ['body height', 'length'], ['cm', 'in']),
};

export type AnalyteCode = keyof typeof ANALYTES;

const ANALYTE_CODES = Object.keys(ANALYTES) as AnalyteCode[];
const ANALYTE_CODE_SET = new Set<string>(ANALYTE_CODES);

export const CONDITION_ANALYTES: Record<Condition, readonly [AnalyteCode, ...AnalyteCode[]]> = {
  PKU: ['phenylalanine', 'tyrosine'],
  MSUD: ['leucine', 'isoleucine', 'valine', 'alloisoleucine'],
  HCU: ['totalHomocysteine', 'methionine'],
  TYR: ['tyrosine', 'phenylalanine', 'succinylacetone'],
  OA: ['ammonia', 'methylmalonicAcid', 'glycine', 'freeCarnitine'],
  UCD: ['ammonia', 'glutamine', 'arginine', 'citrulline'],
};

const CODES_BY_KEY = new Map(
  ANALYTE_CODES.flatMap((code) =>
    [code, ...ANALYTES[code].aliases].map((name) => [toComparisonKey(name), code] as const),
  ),
);

const QUALIFIER_PATTERN = /^(blood|plasma|serum|l)[\s-]+|\s+levels?$/gi;

/** Resolves a code, name or abbreviation in any letter case. Returns null for other text. */
export function findAnalyteCode(analyte: string): AnalyteCode | null {
  // Most stored analytes are codes, and normalizing each one slows long histories.
  if (ANALYTE_CODE_SET.has(analyte)) return analyte as AnalyteCode;
  return CODES_BY_KEY.get(toComparisonKey(analyte.trim().replace(QUALIFIER_PATTERN, ''))) ?? null;
}

export function findAnalyte(analyte: string): Analyte | null {
  const code = findAnalyteCode(analyte);
  return code && ANALYTES[code];
}

/** Returns a key that is equal for all spellings of one analyte, listed or not. */
export function getAnalyteKey(analyte: string): string {
  return findAnalyteCode(analyte) ?? analyte.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the English name of a listed analyte, and any other analyte as typed. */
export function getAnalyteName(analyte: string): string {
  return findAnalyte(analyte)?.name ?? analyte.trim();
}

/** Weight and height have no specimen, and are not read against the preceding diet. */
export function isBodyMeasurement(analyte: string): boolean {
  const code = findAnalyteCode(analyte);
  return code === 'weight' || code === 'height';
}

/** Returns every code: the condition's analytes, then weight and height, then the rest. */
export function listAnalyteCodes(condition: Condition): AnalyteCode[] {
  return [
    ...new Set<AnalyteCode>([
      ...CONDITION_ANALYTES[condition],
      ...ANALYTE_CODES.filter(isBodyMeasurement),
      ...ANALYTE_CODES,
    ]),
  ];
}
