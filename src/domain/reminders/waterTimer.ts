import { getDayNumber } from '../day';
import type { Product } from '../product';
import type { ReminderOverrides } from './overrides';

export const WATER_TIMER_MINUTES = [40, 80] as const;
export type WaterTimerMinutes = (typeof WATER_TIMER_MINUTES)[number];

export interface WaterTimer {
  expiresAt: Date;
  isExpired: boolean;
}

/** Returns the swimming or sweating timer. An expired timer remains until the end of its day. */
export function getWaterTimer(overrides: ReminderOverrides, now: Date): WaterTimer | null {
  if (overrides.waterResistanceExpiresAt === null) {
    return null;
  }
  const expiresAt = new Date(overrides.waterResistanceExpiresAt);
  if (getDayNumber(expiresAt) < getDayNumber(now)) {
    return null;
  }
  return { expiresAt, isExpired: expiresAt <= now };
}

/** Returns the duration on the label of `product`, or the shorter one when that is unknown. */
export function getDefaultWaterTimerMinutes(product: Product | undefined): WaterTimerMinutes {
  return product?.waterResistantMinutes || 40;
}
