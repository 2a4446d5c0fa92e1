import { calculateAgeYears, canHoldAccount, canOwnProfile } from './age.ts';

const today = '2027-01-10';

it('allows an account from the 13th birthday', () => {
  expect(canHoldAccount('2014-01-10', today)).toBe(true);
});

it('refuses an account on the day before the 13th birthday', () => {
  expect(canHoldAccount('2014-01-11', today)).toBe(false);
});

it('counts a 29 February birthday from 1 March in a common year', () => {
  const ages = ['2027-02-28', '2027-03-01'].map((date) => calculateAgeYears('2012-02-29', date));

  expect(ages).toEqual([14, 15]);
});

it.each([
  { owner: '2009-01-10', patient: '2019-01-01', expected: true },
  { owner: '2009-01-11', patient: '2019-01-01', expected: false },
  { owner: '2012-01-01', patient: '2012-01-01', expected: true },
])('returns $expected for an owner born $owner and a patient born $patient', (testCase) => {
  expect(canOwnProfile(testCase, today)).toBe(testCase.expected);
});
