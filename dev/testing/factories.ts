import { randomUUID } from 'node:crypto';

import type { FoodEntry } from '../../domain/diary/foodEntry.ts';
import { DEFAULT_PROFILE_UNITS, type ProfileFields } from '../../domain/profiles/profile.ts';
import type { RegisterBody } from '../../src/api/apiTypes';

export function buildRegistration(overrides: Partial<RegisterBody> = {}): RegisterBody {
  return {
    email: `${randomUUID()}@example.test`,
    password: 'a long test password',
    birthDate: '1990-04-02',
    name: 'Alex',
    ...overrides,
  };
}

export function buildProfileFields(overrides: Partial<ProfileFields> = {}): ProfileFields {
  return {
    name: 'Maya',
    birthDate: '2018-05-20',
    condition: 'PKU',
    trackedNutrients: ['phe_mg'],
    units: DEFAULT_PROFILE_UNITS,
    estimatePolicy: 'unset',
    ...overrides,
  };
}

const BANANA_PER_100G = {
  kcal: 89,
  protein_g: 1.1,
  phe_mg: 49,
  leu_mg: 68,
  ile_mg: 28,
  val_mg: 47,
  met_mg: 8,
  lys_mg: 50,
  tyr_mg: 9,
};

export function buildFoodEntry(overrides: Partial<FoodEntry> = {}): FoodEntry {
  const { localDate = '2025-03-10' } = overrides;
  return {
    kind: 'food',
    meal: 'lunch',
    localDate,
    loggedAt: `${localDate}T12:00:00.000Z`,
    foodId: '0b0e7a52-5c1d-4d0c-9a57-3f1f6f0c2a11',
    foodName: 'Bananas, raw',
    foodDetails: {
      origin: 'usdaSrLegacy',
      brand: null,
      baseUnit: 'g',
      servings: [{ label: 'medium', grams: 118 }],
      foodGroup: 'fruit',
      hasAspartame: false,
    },
    amount: 100,
    unit: 'g',
    servingLabel: null,
    grams: 100,
    per100g: BANANA_PER_100G,
    nutrients: BANANA_PER_100G,
    estimates: {},
    isCounted: true,
    ...overrides,
  };
}
