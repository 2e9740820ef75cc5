import { z } from 'zod';
import { idSchema, spfSchema, timestampSchema } from '../fieldSchemas';

const pendingLogSchema = z.object({
  version: z.literal(1),
  id: idSchema,
  /** The time of the tap. */
  appliedAt: timestampSchema,
  source: z.enum(['widget', 'watch', 'shortcut', 'liveActivity']),
  /** Present only when a Shortcut passed it. */
  spf: spfSchema.optional(),
});

/** The JSON that DaycoatKit's `PendingLogQueue` writes for each tap. */
export type PendingLog = z.infer<typeof pendingLogSchema>;

/** Parses the contents of a queue file. Throws when they are not a valid `PendingLog`. */
export function parsePendingLog(contents: string): PendingLog {
  return pendingLogSchema.parse(JSON.parse(contents));
}
