import { NO_OVERRIDES } from '../../../src/domain/reminders/overrides';
import {
  getDefaultWaterTimerMinutes,
  getWaterTimer,
} from '../../../src/domain/reminders/waterTimer';
import { buildProduct } from '../../builders/records';

describe('getWaterTimer', () => {
  const overrides = { ...NO_OVERRIDES, waterResistanceExpiresAt: '2027-06-15T11:00:00+01:00' };

  it.each([
    ['2027-06-15T10:59:59', false],
    ['2027-06-15T11:00:00', true],
    ['2027-06-15T23:59:59', true],
  ])('for a timer that ends at 11:00, isExpired at %s is %s', (now, expected) => {
    expect(getWaterTimer(overrides, new Date(now))?.isExpired).toBe(expected);
  });

  it('returns null on the next day', () => {
    expect(getWaterTimer(overrides, new Date('2027-06-16T00:00'))).toBeNull();
  });
});

describe('getDefaultWaterTimerMinutes', () => {
  it.each([
    [80, 80],
    [40, 40],
    [0, 40],
  ] as const)('for a product labelled %i minutes is %i', (waterResistantMinutes, expected) => {
    expect(getDefaultWaterTimerMinutes(buildProduct({ waterResistantMinutes }))).toBe(expected);
  });

  it('is 40 without a product', () => {
    expect(getDefaultWaterTimerMinutes(undefined)).toBe(40);
  });
});
