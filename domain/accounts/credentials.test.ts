import { isValidEmail, normalizeEmail } from './credentials.ts';

it('normalizes letter case and surrounding spaces', () => {
  expect(normalizeEmail(' Parent@Example.COM ')).toBe('parent@example.com');
});

it.each(['a@example.com', " O'Neil+pku@mail.example.co.uk ", 'zoë@müller.example'])(
  'accepts the email %j',
  (email) => expect(isValidEmail(email)).toBe(true),
);

it.each(['', 'parent', 'a@example', 'a b@example.com', 'a,b@example.com', 'a@example..com'])(
  'refuses the email %j',
  (email) => expect(isValidEmail(email)).toBe(false),
);
