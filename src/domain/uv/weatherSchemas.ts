import { z } from 'zod';
import { timestampSchema } from '../fieldSchemas';
import { type ForecastDay, WEATHER_CONDITIONS } from './forecast';
import type { UvSnapshot } from './uvSnapshot';

const MAX_PLAUSIBLE_UV = 30;

const uvSchema = z.number().min(0).max(MAX_PLAUSIBLE_UV);

export const uvSnapshotSchema: z.ZodType<UvSnapshot> = z.object({
  locationKey: z.string(),
  fetchedAt: timestampSchema,
  providerUpdatedAt: timestampSchema,
  source: z.string(),
  attribution: z.object({ mark: z.string(), legalUrl: z.string() }).optional(),
  currentUv: uvSchema,
  hourly: z.array(z.object({ time: timestampSchema, uv: uvSchema })).min(1),
  peakUv: uvSchema,
  peakTime: timestampSchema,
});

export const forecastDaysSchema: z.ZodType<ForecastDay[]> = z
  .array(
    z.object({
      time: timestampSchema,
      condition: z.enum(WEATHER_CONDITIONS),
      highCelsius: z.number(),
      lowCelsius: z.number(),
      uv: uvSchema,
    }),
  )
  .min(1);
