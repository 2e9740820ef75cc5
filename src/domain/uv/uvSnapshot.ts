import { millisecondsInHour } from 'date-fns/constants';

export interface UvHour {
  /** The start of the hour, in ISO 8601. */
  time: string;
  uv: number;
}

/** What a provider requires to be shown beside its data. */
export interface UvAttribution {
  /** The provider's trademark, as text. */
  mark: string;
  legalUrl: string;
}

export interface UvSnapshot {
  locationKey: string;
  fetchedAt: string;
  providerUpdatedAt: string;
  /** The provider's name. */
  source: string;
  attribution?: UvAttribution;
  /** The value at `fetchedAt`. */
  currentUv: number;
  /** Oldest first; up to 7 days. */
  hourly: UvHour[];
  /** The peak on the day of `fetchedAt`. */
  peakUv: number;
  peakTime: string;
}

/** Returns the element of `hours` that contains `date`. */
export function findUvHour(hours: readonly UvHour[], date: Date): UvHour | undefined {
  return hours.find(hour => {
    const elapsedMs = date.getTime() - Date.parse(hour.time);
    return elapsedMs >= 0 && elapsedMs < millisecondsInHour;
  });
}

/** Returns the text that credits the provider of `snapshot`. */
export function getSourceMark(snapshot: UvSnapshot): string {
  return snapshot.attribution?.mark ?? snapshot.source;
}
