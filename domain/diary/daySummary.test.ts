import { assessDay } from './dayAssessment.ts';
import { summarizeDay, summarizeDays } from './daySummary.ts';
import { buildEntry, buildLimitSet } from './testing/diaryFactories.ts';

const NO_RECORDS = { entries: [], limitSets: [], dayStatuses: [] };
const TODAY = '2026-03-12';

describe('summarizeDay', () => {
  it('assigns an entry to its localDate, not to the UTC date of loggedAt', () => {
    const entry = buildEntry({}, { loggedAt: '2026-03-09T23:30:00.000Z', localDate: '2026-03-10' });
    const records = { ...NO_RECORDS, entries: [entry] };

    expect(summarizeDay(records, '2026-03-10', TODAY).entries).toEqual([entry]);
    expect(summarizeDay(records, '2026-03-09', TODAY).entries).toEqual([]);
  });

  it('orders entries by time', () => {
    const laterEntry = buildEntry({}, { loggedAt: '2026-03-10T18:00:00.000Z' });
    const earlierEntry = buildEntry({}, { loggedAt: '2026-03-10T08:00:00.000Z' });

    const day = summarizeDay(
      { ...NO_RECORDS, entries: [laterEntry, earlierEntry] },
      '2026-03-10',
      TODAY,
    );

    expect(day.entries).toEqual([earlierEntry, laterEntry]);
  });
});

describe('summarizeDays', () => {
  const range = { from: '2026-03-10', to: TODAY };

  it('returns every date of the range with its status', () => {
    const dayStatuses = [{ localDate: '2026-03-11', status: 'sick' }];

    expect(summarizeDays({ ...NO_RECORDS, dayStatuses }, range, TODAY)).toMatchObject([
      { date: '2026-03-10', dayStatus: null, isInProgress: false },
      { date: '2026-03-11', dayStatus: 'sick', isInProgress: false },
      { date: '2026-03-12', dayStatus: null, isInProgress: true },
    ]);
  });

  it('keeps an earlier day over limit after the limit is raised', () => {
    const entries = ['2026-03-10', '2026-03-11'].map((localDate) =>
      buildEntry({ phe_mg: 350 }, { localDate }),
    );
    const limitSets = [
      buildLimitSet({ phe_mg: { min: null, max: 400 } }, { effectiveFrom: '2026-03-11' }),
      buildLimitSet({ phe_mg: { min: null, max: 300 } }),
    ];

    const days = summarizeDays({ ...NO_RECORDS, entries, limitSets }, range, TODAY);

    expect(days.map((day) => assessDay(day, ['phe_mg']))).toEqual(['over', 'within', null]);
  });
});
