import { formatCountdown } from '@/features/blocking/lib/format';

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [59_001, '1:00'],
  [3_599_000, '59:59'],
  [3_599_001, '1:00:00'],
  [14_400_000, '4:00:00'],
])('%i ms left reads %s', (remainingMs, text) => {
  expect(formatCountdown(remainingMs)).toBe(text);
});
