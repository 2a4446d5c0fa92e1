import { toComparisonKey } from '../text/toComparisonKey.ts';

type UnitDimension = 'molarConcentration' | 'massConcentration' | 'mass' | 'length';

export type LabUnit = {
  symbol: string;
  dimension: UnitDimension;
  /** The size of this unit in its dimension's base unit: µmol/L, µg/L, kg or cm. */
  factor: number;
  aliases: readonly string[];
};

function defineUnit(
  symbol: string,
  dimension: UnitDimension,
  factor: number,
  aliases: string[] = [],
): LabUnit {
  return { symbol, dimension, factor, aliases };
}

const LAB_UNITS = [
  defineUnit('µmol/L', 'molarConcentration', 1, ['µM', 'nmol/mL']),
  defineUnit('µmol/dL', 'molarConcentration', 10),
  defineUnit('nmol/L', 'molarConcentration', 0.001),
  defineUnit('mmol/L', 'molarConcentration', 1000),
  defineUnit('mg/dL', 'massConcentration', 10_000, ['mg%', 'mg/100 mL']),
  defineUnit('mg/L', 'massConcentration', 1000, ['µg/mL']),
  defineUnit('µg/dL', 'massConcentration', 10),
  defineUnit('kg', 'mass', 1, ['kgs', 'kilogram', 'kilograms']),
  defineUnit('g', 'mass', 0.001, ['gram', 'grams']),
  defineUnit('lb', 'mass', 0.45359237, ['lbs', 'pound', 'pounds']),
  defineUnit('cm', 'length', 1, ['centimeters', 'centimetres']),
  defineUnit('m', 'length', 100, ['meters', 'metres']),
  defineUnit('in', 'length', 2.54, ['inch', 'inches']),
];

// NFKC maps the micro sign (U+00B5) to the Greek letter mu (U+03BC).
const MICRO_PREFIX_PATTERN = /^(\u03bc|micro|mc)/;

function toUnitKey(unit: string): string {
  return toComparisonKey(unit)
    .replace(MICRO_PREFIX_PATTERN, 'u')
    .replace(/lit(er|re)$/, 'l');
}

const UNITS_BY_KEY = new Map(
  LAB_UNITS.flatMap((unit) =>
    [unit.symbol, ...unit.aliases].map((spelling) => [toUnitKey(spelling), unit] as const),
  ),
);

export function findLabUnit(unit: string): LabUnit | undefined {
  return UNITS_BY_KEY.get(toUnitKey(unit));
}

/** Returns the standard symbol of a listed unit, and any other unit as typed. */
export function getUnitSymbol(unit: string): string {
  return findLabUnit(unit)?.symbol ?? unit.trim();
}

export function areUnitsEqual(first: string, second: string): boolean {
  // The first comparison skips normalization, which slows long histories.
  return first === second || toUnitKey(getUnitSymbol(first)) === toUnitKey(getUnitSymbol(second));
}
