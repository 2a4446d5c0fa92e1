import { describeUnsentCount, describeUnsentItem } from './describeUnsentItem';

const SYNCED_STATUS = { isOnline: true, error: null, pendingCount: 0, failedCount: 0 };

it.each([
  [{}, 'Everything is synced'],
  [{ isOnline: false }, 'Nothing is waiting to be sent'],
  [{ error: 'server' }, 'Nothing is waiting to be sent'],
  [{ pendingCount: 1, failedCount: 2 }, '3 items not synced'],
])('describes the status %j as %j', (overrides, expectedText) => {
  expect(describeUnsentCount({ ...SYNCED_STATUS, ...overrides })).toBe(expectedText);
});

it.each([
  ['food-entries', 'save', { foodName: 'Apple' }, 'Food entry: Apple'],
  ['diagnoses', 'delete', { name: 'Asthma' }, 'Diagnosis: Asthma (removed)'],
  ['research-consent', 'delete', null, 'Withdrawal from research'],
])('names an unsent item of %s', (collection, operation, fields, expectedText) => {
  expect(describeUnsentItem({ collection, operation, fields })).toBe(expectedText);
});
