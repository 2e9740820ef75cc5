import { isValidWindow } from '../../src/domain/settings';

it.each([
  ['09:00', '09:01', true],
  ['09:00', '09:00', false],
  ['18:00', '09:00', false],
])('isValidWindow from %s to %s is %s', (windowStart, windowEnd, expected) => {
  expect(isValidWindow({ windowStart, windowEnd })).toBe(expected);
});
