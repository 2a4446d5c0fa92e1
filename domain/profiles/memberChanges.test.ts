import { isAnnouncedTo } from './memberChanges.ts';

const viewer = { userId: 'viewer', addedAt: '2026-01-15T09:00:00.000Z' };

describe('isAnnouncedTo', () => {
  it.each([
    ['another member', 'caregiver', '2026-03-01T09:00:00.000Z', true],
    ['a deleted account', null, '2026-03-01T09:00:00.000Z', true],
    ['the viewer', 'viewer', '2026-03-01T09:00:00.000Z', false],
    ['another member before the viewer joined', 'caregiver', '2026-01-01T09:00:00.000Z', false],
  ])('decides on a change by %s', (_description, changedByUserId, changedAt, expectedResult) => {
    expect(isAnnouncedTo({ changedByUserId, changedAt }, viewer)).toBe(expectedResult);
  });
});
