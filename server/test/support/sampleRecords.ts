import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import type { CollectionFields } from '../../../domain/records/collections.ts';

const MEDICATION_ID = '0b0e5f0c-6a55-4f0e-9a41-6f1d2c3b4a59';

/** Returns one record per collection with every field set, and `text` in each free-text field. */
export function buildSampleRecords({
  text = 'Sample',
  date = '2024-03-05',
} = {}): CollectionFields {
  const instant = '2024-03-05T11:30:00.000Z';
  const nutrients = {
    kcal: 89,
    protein_g: 1.1,
    phe_mg: 49,
    leu_mg: 68,
    ile_mg: 28,
    val_mg: 47,
    met_mg: 8,
    lys_mg: 50,
    tyr_mg: null,
  };
  const snapshot: FoodSnapshot = {
    foodId: text,
    foodName: text,
    per100g: nutrients,
    estimates: { met_mg: { factor: 10, isUpperBound: false } },
    foodDetails: {
      origin: 'customFood',
      brand: text,
      baseUnit: 'g',
      servings: [{ label: text, grams: 100 }],
      foodGroup: 'fruit',
      hasAspartame: false,
      labelServingGrams: 100,
    },
  };

  return {
    'limit-sets': {
      effectiveFrom: date,
      limits: { phe_mg: { min: null, max: 300 } },
      proteinBasis: null,
    },
    'food-entries': {
      ...snapshot,
      kind: 'food',
      meal: 'lunch',
      loggedAt: instant,
      localDate: date,
      amount: 1,
      unit: 'serving',
      servingLabel: text,
      grams: 100,
      nutrients,
      isCounted: true,
    },
    'custom-foods': {
      name: text,
      brand: text,
      barcode: '00042563008123',
      per100g: { ...nutrients, protein_equivalent_g: 20 },
      baseUnit: 'ml',
      labelBasis: 'perServing',
      servingG: 33.3,
      servingLabel: text,
      foodGroup: 'other',
      hasAspartame: false,
    },
    'custom-recipes': {
      name: text,
      ingredients: [{ ...snapshot, grams: 120 }],
      servingCount: 2,
      finalAmount: 90.5,
      baseUnit: 'g',
    },
    'food-preferences': { ...snapshot, isFavorite: true, isCounted: false },
    'day-statuses': { localDate: date, status: 'sick' },
    'emergency-cards': {
      conditionDetails: text,
      sickDayPlan: text,
      contacts: [{ name: text, phone: text }],
    },
    'mood-symptom-entries': {
      at: instant,
      localDate: date,
      mood: 2,
      symptoms: [{ code: text, severity: 3 }],
      note: text,
    },
    medications: {
      name: text,
      dose: text,
      schedule: text,
      active: true,
      startDate: date,
      stopDate: null,
      note: text,
      revisions: [
        {
          effectiveFrom: date,
          dose: text,
          timing: { kind: 'weekdays', times: ['08:30'], weekdays: [1, 4] },
          active: true,
          changedAt: instant,
          changedByUserId: null,
        },
      ],
    },
    'dose-entries': {
      medicationId: MEDICATION_ID,
      medicationName: text,
      dose: text,
      localDate: date,
      scheduledTime: '08:30',
      status: 'given',
      at: instant,
      note: text,
    },
    'lab-results': {
      analyte: text,
      value: 900,
      comparator: '>',
      unit: text,
      takenAt: date,
      rangeLow: 120,
      rangeHigh: 360,
      specimen: 'plasma',
      note: text,
    },
    diagnoses: { name: text, diagnosedAt: date, note: text },
    'device-links': {
      kind: 'healthStore',
      status: 'connected',
      lastSyncAt: instant,
      provider: 'appleHealth',
      missingMetrics: [],
    },
    'daily-activities': { date, source: text, steps: 4200, restingHr: 71, sleepMinutes: null },
  };
}
