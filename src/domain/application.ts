import { addMinutes } from 'date-fns/addMinutes';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';
import type { DayNumber } from './day';
import type { VersionedRecord } from './record';

export const BODY_AREAS = [
  'face',
  'neck',
  'ears',
  'arms',
  'hands',
  'legs',
  'body',
  'scalp',
  'lips',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const APPLICATION_SOURCES = [
  'app',
  'notification',
  'widget',
  'watch',
  'shortcut',
  'liveActivity',
] as const;
export type ApplicationSource = (typeof APPLICATION_SOURCES)[number];

export const MIN_SPF = 1;
export const MAX_SPF = 100;
export const MAX_NOTE_LENGTH = 500;
const MAX_AGE_DAYS = 365;
const MAX_FUTURE_MINUTES = 5;
const REPEATED_LOG_THRESHOLD_MS = 60_000;

/** What was applied and where. Quick logs take these values from `quickLogDefaults`. */
export interface ApplicationDetails {
  spf: number | null;
  areas: BodyArea[];
  productId: string | null;
}

export interface Application extends VersionedRecord, ApplicationDetails {
  /** ISO 8601 with the UTC offset of the device that logged it. */
  appliedAt: string;
  note: string;
  source: ApplicationSource;
  createdAt: string;
}

/** The fields that the user can edit. */
export interface ApplicationInput extends ApplicationDetails {
  appliedAt: Date;
  note: string;
}

export function createApplication(
  input: ApplicationInput & Pick<Application, 'id' | 'source'>,
  now: Date,
): Application {
  return {
    id: input.id,
    appliedAt: formatISO(input.appliedAt),
    spf: input.spf,
    areas: input.areas,
    productId: input.productId,
    note: input.note,
    source: input.source,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
  };
}

/** Returns the limit that a user-chosen `appliedAt` violates, or null when it is valid. */
export function getAppliedAtError(appliedAt: Date, now: Date): 'inFuture' | 'tooOld' | null {
  if (appliedAt > addMinutes(now, MAX_FUTURE_MINUTES)) {
    return 'inFuture';
  }
  return appliedAt < subDays(now, MAX_AGE_DAYS) ? 'tooOld' : null;
}

/** Returns whether a quick log at `now` is within 60 seconds of `previous`. */
export function isRepeatedLog(previous: Application, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(previous.appliedAt)) <= REPEATED_LOG_THRESHOLD_MS;
}

/** Returns whether the whole past of `day` is within the limits of `getAppliedAtError`. */
export function canAddToDay(day: DayNumber, today: DayNumber): boolean {
  return day <= today && today - day < MAX_AGE_DAYS;
}
