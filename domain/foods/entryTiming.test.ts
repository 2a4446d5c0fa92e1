import { createDefaultTiming, selectMealForFood } from './entryTiming.ts';
import { buildPortionEntry, buildSnapshot } from './testing/foodFactories.ts';

describe('createDefaultTiming', () => {
  const now = new Date('2026-03-10T00:30:00');

  it('logs an entry for today at the current instant, on the local date', () => {
    expect(createDefaultTiming('2026-03-10', 'snack', now)).toEqual({
      meal: 'snack',
      localDate: '2026-03-10',
      loggedAt: now.toISOString(),
    });
  });

  it('logs an entry for an earlier day at the typical time of its meal', () => {
    const { loggedAt } = createDefaultTiming('2026-03-08', 'breakfast', now);

    expect(loggedAt).toBe(new Date('2026-03-08T08:00:00').toISOString());
  });

  it.each([
    ['formula', '23:59'],
    ['lunch', '12:30'],
  ])('logs %s for the day that has just ended at %s', (meal, time) => {
    const { loggedAt } = createDefaultTiming('2026-03-09', meal, new Date('2026-03-10T00:04:00'));

    expect(loggedAt).toBe(new Date(`2026-03-09T${time}:00`).toISOString());
  });
});

describe('selectMealForFood', () => {
  const formula = buildSnapshot({ protein_equivalent_g: 8 });

  it('selects the formula slot for a new medical formula', () => {
    expect(selectMealForFood({ food: formula, recentEntries: [] }, 'lunch')).toBe('formula');
  });

  it('keeps the meal for a formula that was last logged with a meal', () => {
    const recentEntries = [buildPortionEntry(formula, 100, 'breakfast')];

    expect(selectMealForFood({ food: formula, recentEntries }, 'lunch')).toBe('lunch');
  });
});
