import { formatCode, normalizeCode } from './oneTimeCode.ts';

it.each(['k7mq2xwd', ' K7MQ 2XWD\n', 'k7mq-2xwd'])('normalizes %j', (typedCode) => {
  expect(normalizeCode(typedCode)).toBe('K7MQ2XWD');
});

it('formats a code as two groups', () => {
  expect(formatCode('K7MQ2XWD')).toBe('K7MQ 2XWD');
});
