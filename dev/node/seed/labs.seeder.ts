import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../domain/dates/localDate.ts';
import type { LabResult } from '../../../domain/labs/labResult.ts';
import { roundHalfUp } from '../../../domain/numbers/rounding.ts';
import type { Condition } from '../../../domain/profiles/conditions.ts';
import {
  getSeededFraction,
  HISTORY_DAY_COUNT,
  SICK_DAYS_AGO,
  type SeedContext,
} from './seedContext.ts';

type DemoSeries = Partial<LabResult> & {
  analyte: string;
  intervalDays: number;
  getValue: (daysAgo: number) => number;
};

const LATEST_SAMPLE_DAYS_AGO = SICK_DAYS_AGO - 7;
const PHENYLALANINE_OUTLIERS: Record<number, number> = { [SICK_DAYS_AGO]: 640, 54: 410, 110: 95 };

function createSeededValues(low: number, high: number): DemoSeries['getValue'] {
  return (daysAgo) => Math.round(low + (high - low) * getSeededFraction(`lab/${low}/${daysAgo}`));
}

function createMonthlySeries(
  analyte: string,
  rangeLow: number | null,
  rangeHigh: number,
): DemoSeries {
  const getValue = createSeededValues(rangeHigh * 0.5, rangeHigh * 1.1);
  return { analyte, rangeLow, rangeHigh, intervalDays: 28, specimen: 'plasma', getValue };
}

const DEMO_SERIES: Record<Condition, DemoSeries[]> = {
  PKU: [
    {
      analyte: 'phenylalanine',
      rangeLow: 120,
      rangeHigh: 360,
      specimen: 'bloodSpot',
      intervalDays: 7,
      getValue: (daysAgo) =>
        PHENYLALANINE_OUTLIERS[daysAgo] ?? createSeededValues(170, 340)(daysAgo),
    },
    { ...createMonthlySeries('tyrosine', 35, 100), specimen: 'bloodSpot' },
    {
      analyte: 'weight',
      unit: 'kg',
      intervalDays: 28,
      getValue: (daysAgo) => roundHalfUp(27.4 - daysAgo * 0.009, 1),
    },
    {
      analyte: 'height',
      unit: 'cm',
      intervalDays: 84,
      getValue: (daysAgo) => roundHalfUp(130.5 - daysAgo * 0.016, 1),
    },
  ],
  MSUD: [createMonthlySeries('leucine', 75, 300), createMonthlySeries('valine', 200, 400)],
  HCU: [createMonthlySeries('totalHomocysteine', null, 100)],
  TYR: [
    createMonthlySeries('tyrosine', 200, 500),
    { ...createMonthlySeries('succinylacetone', null, 1), comparator: '<', getValue: () => 0.5 },
  ],
  OA: [
    createMonthlySeries('ammonia', null, 50),
    {
      analyte: 'methylmalonicAcid',
      unit: 'mmol/mol creatinine',
      specimen: 'urine',
      intervalDays: 56,
      getValue: createSeededValues(900, 2400),
    },
  ],
  UCD: [createMonthlySeries('ammonia', null, 50), createMonthlySeries('glutamine', 400, 900)],
};

function listResults(
  { intervalDays, getValue, ...fields }: DemoSeries,
  today: LocalDate,
): LabResult[] {
  const resultCount = Math.ceil((HISTORY_DAY_COUNT - LATEST_SAMPLE_DAYS_AGO) / intervalDays);
  return Array.from({ length: resultCount }, (_, index) => {
    const daysAgo = LATEST_SAMPLE_DAYS_AGO + index * intervalDays;
    return {
      value: getValue(daysAgo),
      comparator: null,
      unit: 'µmol/L',
      takenAt: addDays(today, -daysAgo),
      rangeLow: null,
      rangeHigh: null,
      specimen: null,
      note: daysAgo === SICK_DAYS_AGO ? 'Had a fever and ate very little.' : '',
      ...fields,
    };
  });
}

export async function seedRecords({ profiles, today, putRecords }: SeedContext): Promise<void> {
  for (const profile of Object.values(profiles)) {
    const results = DEMO_SERIES[profile.condition].flatMap((series) => listResults(series, today));
    await putRecords(
      profile,
      'lab-results',
      results.map((fields) => ({ key: `${fields.analyte}/${fields.takenAt}`, fields })),
    );
  }
  await putRecords(profiles.PKU, 'diagnoses', [
    {
      key: 'pku',
      fields: {
        name: 'Classical phenylketonuria',
        diagnosedAt: addDays(profiles.PKU.birthDate, 8),
        note: 'Found by newborn screening',
      },
    },
    { key: 'asthma', fields: { name: 'Mild asthma', diagnosedAt: '2024-10-02', note: '' } },
    { key: 'allergy', fields: { name: 'Penicillin allergy', diagnosedAt: null, note: 'Rash' } },
  ]);
}
