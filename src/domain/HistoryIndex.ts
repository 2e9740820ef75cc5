import type { Application } from './application';
import { type DayNumber, getDayNumber } from './day';

const NO_APPLICATIONS: readonly Application[] = [];

function getApplicationDay(application: Application): DayNumber {
  return getDayNumber(new Date(application.appliedAt));
}

function compareNewestFirst(first: Application, second: Application): number {
  return (
    Date.parse(second.appliedAt) - Date.parse(first.appliedAt) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
    (first.id < second.id ? 1 : -1)
  );
}

/**
 * Every application record in memory, by id and by local day. It is updated in place, and sorts
 * only what is read, so neither a write nor the launch sorts the whole history.
 */
export class HistoryIndex {
  private readonly recordsById = new Map<string, Application>();
  private readonly applicationsByDay = new Map<DayNumber, Application[]>();
  private readonly sortedApplicationsCache = new Map<DayNumber, readonly Application[]>();
  private sortedDaysCache: DayNumber[] | null = null;
  private applicationCount = 0;

  /** Inserts `record`, or replaces the record that has its id. */
  putRecord(record: Application): void {
    const previous = this.recordsById.get(record.id);
    if (previous && !previous.deleted) {
      this.removeFromDay(previous);
    }
    this.recordsById.set(record.id, record);
    if (!record.deleted) {
      this.addToDay(record);
    }
  }

  /** Replaces the contents with `records`, grouped in the device's current time zone. */
  replaceRecords(records: readonly Application[]): void {
    this.recordsById.clear();
    this.applicationsByDay.clear();
    this.sortedApplicationsCache.clear();
    this.sortedDaysCache = null;
    this.applicationCount = 0;
    records.forEach(record => this.putRecord(record));
  }

  /** Returns the record with `id`, which may be a tombstone. */
  getRecord(id: string): Application | undefined {
    return this.recordsById.get(id);
  }

  /** Returns every record, tombstones included, in no particular order. */
  getRecords(): Application[] {
    return Array.from(this.recordsById.values());
  }

  /** Returns the applications of `day`, newest first: the same array until that day changes. */
  getApplications(day: DayNumber): readonly Application[] {
    const applications = this.applicationsByDay.get(day);
    if (!applications) {
      return NO_APPLICATIONS;
    }
    const sortedApplications =
      this.sortedApplicationsCache.get(day) ?? [...applications].sort(compareNewestFirst);
    this.sortedApplicationsCache.set(day, sortedApplications);
    return sortedApplications;
  }

  /** Returns the latest application of `today` or, when it has none, of the day before. */
  getRecentApplication(today: DayNumber): Application | undefined {
    return this.getApplications(today)[0] ?? this.getApplications(today - 1)[0];
  }

  /** Returns the days that have an application, oldest first. A later write may change the array. */
  getLoggedDays(): readonly DayNumber[] {
    this.sortedDaysCache ??= this.sortLoggedDays();
    return this.sortedDaysCache;
  }

  isDayLogged(day: DayNumber): boolean {
    return this.applicationsByDay.has(day);
  }

  /** Returns the number of records that are not tombstones. */
  getApplicationCount(): number {
    return this.applicationCount;
  }

  private addToDay(application: Application): void {
    const day = getApplicationDay(application);
    const applications = this.applicationsByDay.get(day);
    if (applications) {
      applications.push(application);
      this.sortedApplicationsCache.delete(day);
    } else {
      this.applicationsByDay.set(day, [application]);
      this.addSortedDay(day);
    }
    this.applicationCount += 1;
  }

  private removeFromDay(application: Application): void {
    const day = getApplicationDay(application);
    const remaining = this.getApplications(day).filter(({ id }) => id !== application.id);
    if (remaining.length > 0) {
      this.applicationsByDay.set(day, remaining);
    } else {
      this.applicationsByDay.delete(day);
      this.removeSortedDay(day);
    }
    this.sortedApplicationsCache.delete(day);
    this.applicationCount -= 1;
  }

  /** A counting sort: logged days are dense, so it is faster than comparing them. */
  private sortLoggedDays(): DayNumber[] {
    let firstDay = Infinity;
    let lastDay = -Infinity;
    this.applicationsByDay.forEach((_, day) => {
      firstDay = Math.min(firstDay, day);
      lastDay = Math.max(lastDay, day);
    });
    const isLoggedByOffset = new Uint8Array(Math.max(0, lastDay - firstDay + 1));
    this.applicationsByDay.forEach((_, day) => {
      isLoggedByOffset[day - firstDay] = 1;
    });
    const days: DayNumber[] = [];
    for (let day = firstDay; day <= lastDay; day += 1) {
      if (isLoggedByOffset[day - firstDay]) {
        days.push(day);
      }
    }
    return days;
  }

  /** The first log of a day appends that day. Any other new `day` is sorted in at the next read. */
  private addSortedDay(day: DayNumber): void {
    const lastDay = this.sortedDaysCache?.at(-1);
    if (lastDay !== undefined && day > lastDay) {
      this.sortedDaysCache?.push(day);
    } else {
      this.sortedDaysCache = null;
    }
  }

  private removeSortedDay(day: DayNumber): void {
    if (this.sortedDaysCache?.at(-1) === day) {
      this.sortedDaysCache.pop();
    } else {
      this.sortedDaysCache = null;
    }
  }
}
