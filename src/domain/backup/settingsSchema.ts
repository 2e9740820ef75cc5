import { z } from 'zod';
import { applicationDetailsSchema } from '../fieldSchemas';
import {
  DEFAULT_SETTINGS,
  isValidWindow,
  REAPPLY_INTERVAL_RANGE,
  type Settings,
  SNOOZE_RANGE,
} from '../settings';

const clockTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const settingsSchema: z.ZodType<Settings> = z
  .object({
    dailyEnabled: z.boolean(),
    dailyTime: clockTimeSchema,
    weekendDailyTime: clockTimeSchema.nullable().default(DEFAULT_SETTINGS.weekendDailyTime),
    reapplyEnabled: z.boolean(),
    reapplyIntervalMin: z.int().min(REAPPLY_INTERVAL_RANGE.min).max(REAPPLY_INTERVAL_RANGE.max),
    reapplyRepeatEnabled: z.boolean().default(DEFAULT_SETTINGS.reapplyRepeatEnabled),
    windowStart: clockTimeSchema,
    windowEnd: clockTimeSchema,
    snoozeMin: z.int().min(SNOOZE_RANGE.min).max(SNOOZE_RANGE.max),
    liveActivityEnabled: z.boolean(),
    quickLogDefaults: applicationDetailsSchema.default(DEFAULT_SETTINGS.quickLogDefaults),
  })
  .refine(isValidWindow, { path: ['windowEnd'] });
