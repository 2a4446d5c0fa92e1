import { toDialString } from './emergencyCard.ts';

it.each([
  ['(555) 010-0199', '5550100199'],
  ['+1 555 010 0199', '+15550100199'],
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['555.010.0199 ext. 42', '5550100199,42'],
  ['555 010 0199 pager 1234', '5550100199'],
  ['24/7 line: 555 010 0199', '5550100199'],
  ['555 010 0199 (24/7)', '5550100199'],
  ['555 010 0199 24h', '5550100199'],
  ['Ward 12, 555 010 0199', '5550100199'],
  ['555 010 0199, 555 010 0142', '5550100199'],
  ['555 010 0199 (x42)', '5550100199,42'],
  ['911', '911'],
])('dials %j as %j', (phone, expected) => {
  expect(toDialString(phone)).toBe(expected);
});

it('returns null for text without a number', () => {
  expect(toDialString('ask at the desk')).toBeNull();
});
