import { buildTimelineItems } from './timelineItems';

function buildRecord(id, date) {
  return { collection: 'lab-results', date, record: { id } };
}

const ENTRIES = [
  buildRecord('a', '2026-01-10'),
  buildRecord('b', '2026-01-10'),
  buildRecord('c', '2026-01-08'),
];

describe('buildTimelineItems', () => {
  it('starts each day with a heading', () => {
    expect(buildTimelineItems(ENTRIES).map(({ key }) => key)).toEqual([
      '2026-01-10',
      'lab-results/a',
      'lab-results/b',
      '2026-01-08',
      'lab-results/c',
    ]);
  });

  it("marks the rows at each day's ends", () => {
    expect(buildTimelineItems(ENTRIES).filter(({ type }) => type === 'record')).toMatchObject([
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
      { isFirst: true, isLast: true },
    ]);
  });
});
