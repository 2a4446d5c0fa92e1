import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../domain/dates/localDate.ts';
import type { Condition } from '../../../domain/profiles/conditions.ts';
import type { Limit, LimitSet } from '../../../domain/profiles/limitSet.ts';
import { HISTORY_DAY_COUNT } from './seedContext.ts';

const PKU_LIMIT_CHANGE_DAYS_AGO = 70;

function createMaximum(max: number): Limit {
  return { min: null, max };
}

// Invented figures for demo patients; they are no recommendation.
const FIRST_LIMITS: Record<Condition, LimitSet['limits']> = {
  PKU: { phe_mg: createMaximum(275) },
  MSUD: {
    leu_mg: createMaximum(450),
    ile_mg: { min: 150, max: 400 },
    val_mg: { min: 200, max: 500 },
  },
  HCU: { met_mg: createMaximum(120) },
  TYR: { phe_mg: createMaximum(350) },
  OA: {
    protein_g: createMaximum(10),
    ile_mg: createMaximum(450),
    val_mg: createMaximum(550),
    met_mg: createMaximum(180),
  },
  UCD: { protein_g: { min: 8, max: 12 } },
};

export function createDemoLimitSets(condition: Condition, today: LocalDate): LimitSet[] {
  const formulaTarget = { protein_equivalent_g: { min: 45, max: null } };
  const firstLimitSet: LimitSet = {
    effectiveFrom: addDays(today, -HISTORY_DAY_COUNT),
    limits: FIRST_LIMITS[condition],
    proteinBasis: FIRST_LIMITS[condition].protein_g ? 'foodOnly' : null,
  };
  if (condition !== 'PKU') return [firstLimitSet];
  return [
    { ...firstLimitSet, limits: { ...firstLimitSet.limits, ...formulaTarget } },
    {
      effectiveFrom: addDays(today, -PKU_LIMIT_CHANGE_DAYS_AGO),
      limits: { phe_mg: createMaximum(300), ...formulaTarget },
      proteinBasis: null,
    },
  ];
}
