import {
  calculateCountedTotal,
  calculateUncountedTotal,
  listIncompleteEntries,
} from './dailyTotals.ts';
import { buildEntry } from './testing/diaryFactories.ts';

describe('daily totals', () => {
  it('keeps uncounted amounts apart from the counted total', () => {
    const entries = [buildEntry({ phe_mg: 100 }), buildEntry({ phe_mg: 8 }, { isCounted: false })];

    expect(calculateCountedTotal(entries, 'phe_mg').knownAmount).toBe(100);
    expect(calculateUncountedTotal(entries, 'phe_mg').knownAmount).toBe(8);
  });

  it('has no uncounted total when every entry is counted', () => {
    expect(calculateUncountedTotal([buildEntry({ phe_mg: 100 })], 'phe_mg')).toBeNull();
  });

  it('stays complete when only an uncounted food lacks the value', () => {
    const entries = [buildEntry({ phe_mg: 100 }), buildEntry({}, { isCounted: false })];

    expect(calculateCountedTotal(entries, 'phe_mg').isIncomplete).toBe(false);
    expect(listIncompleteEntries(entries, ['phe_mg'])).toEqual([]);
  });

  it('lists only the entries that lack one of the given nutrients', () => {
    const incompleteEntry = buildEntry({ leu_mg: 50 });
    const entries = [buildEntry({ leu_mg: 50, val_mg: 30 }), incompleteEntry];

    expect(listIncompleteEntries(entries, ['leu_mg', 'val_mg'])).toEqual([incompleteEntry]);
  });
});
