import { buildTimelineItems } from './timelineItems';

function buildRecord(id, date) {
  return { collection: 'lab-results', date, record: { id } };
}

describe('buildTimelineItems', () => {
  it("starts each day with a heading and marks the day's first and last rows", () => {
    const entries = [
      buildRecord('a', '2026-01-10'),
      buildRecord('b', '2026-01-10'),
      buildRecord('c', '2026-01-08'),
    ];

    expect(buildTimelineItems(entries)).toMatchObject([
      { type: 'day', date: '2026-01-10' },
      { key: 'lab-results/a', isFirst: true, isLast: false },
      { key: 'lab-results/b', isFirst: false, isLast: true },
      { type: 'day', date: '2026-01-08' },
      { key: 'lab-results/c', isFirst: true, isLast: true },
    ]);
  });
});
