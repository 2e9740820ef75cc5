import { z } from 'zod';
import {
  type Application,
  type ApplicationDetails,
  getAppliedAtError,
} from '../../domain/application';
import { setClockTime } from '../../domain/clockTime';
import { type DayNumber, getDayNumber, getDayStart } from '../../domain/day';
import { applicationDetailsSchema, noteSchema } from '../../domain/fieldSchemas';

const EARLIER_DAY_TIME = '09:00';

const valuesSchema = z.object({
  appliedAt: z.date(),
  details: applicationDetailsSchema,
  note: noteSchema,
  shouldSetDefaults: z.boolean(),
});

export type ApplicationFormValues = z.infer<typeof valuesSchema>;

/** The time limits apply only when `appliedAt` differs from that of the edited `application`. */
export function createApplicationFormSchema(
  application: Application | undefined,
  getNow: () => Date,
): typeof valuesSchema {
  const appliedAt = z.date().superRefine((date, context) => {
    const isUnchanged = application && Date.parse(application.appliedAt) === date.getTime();
    const error = isUnchanged ? null : getAppliedAtError(date, getNow());
    if (error) {
      context.addIssue(error);
    }
  });
  return valuesSchema.extend({ appliedAt });
}

export function getEditValues(application: Application): ApplicationFormValues {
  const { appliedAt, spf, areas, productId, note } = application;
  const details = { spf, areas, productId };
  return { appliedAt: new Date(appliedAt), details, note, shouldSetDefaults: false };
}

export function getAddValues(
  day: DayNumber | undefined,
  details: ApplicationDetails,
  now: Date,
): ApplicationFormValues {
  const isEarlierDay = day !== undefined && day < getDayNumber(now);
  const appliedAt = isEarlierDay ? setClockTime(getDayStart(day), EARLIER_DAY_TIME) : now;
  return { appliedAt, details, note: '', shouldSetDefaults: false };
}
