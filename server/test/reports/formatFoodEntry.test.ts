import { expect, it } from 'vitest';
import { buildEntry } from '../../../domain/diary/testing/diaryFactories.ts';
import { describeFood } from '../../src/modules/reports/format/formatFoodEntry.ts';

it.each([
  ['Cake', 'Cake · quick add'],
  ['Quick add', 'Quick add'],
])('describes a quick add named %j as %j', (foodName, expectedText) => {
  expect(describeFood(buildEntry({}, { kind: 'quickAdd', foodName }))).toBe(expectedText);
});
