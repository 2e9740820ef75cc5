import { getAdviceTier, getUvReading } from '../../../src/domain/uv/uvLevel';

it.each([
  [0, 0, 'low'],
  [2.4, 2, 'low'],
  [2.5, 3, 'moderate'],
  [5.4, 5, 'moderate'],
  [5.5, 6, 'high'],
  [7.4, 7, 'high'],
  [7.8, 8, 'veryHigh'],
  [10.4, 10, 'veryHigh'],
  [10.5, 11, 'extreme'],
])('rounds UV %d to %i, then assigns the level %s', (uv, index, level) => {
  expect(getUvReading(uv)).toEqual({ index, level });
});

it.each([
  [2.4, 'minimal'],
  [2.5, 'standard'],
  [7.4, 'standard'],
  [7.5, 'extra'],
])('assigns UV %d to the advice tier %s', (uv, tier) => {
  expect(getAdviceTier(uv)).toBe(tier);
});
