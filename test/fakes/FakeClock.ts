import { addMinutes } from 'date-fns/addMinutes';
import type { Clock } from '../../src/services/Clock';

/** A clock that moves only when it is set. */
export class FakeClock implements Clock {
  private listener?: () => void;

  constructor(private now: Date) {}

  getNow() {
    return new Date(this.now);
  }

  refreshTimeZone() {
    return Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  addChangeListener(listener: () => void) {
    this.listener = listener;
  }

  /** A string without an offset is a local time. */
  setNow(now: Date | string) {
    this.setNowSilently(now);
    this.emitChange();
  }

  /** Moves the clock without an event, as happens while the app is suspended. */
  setNowSilently(now: Date | string) {
    this.now = new Date(now);
  }

  advanceMinutes(minutes: number) {
    this.setNow(addMinutes(this.getNow(), minutes));
  }

  emitChange() {
    this.listener?.();
  }
}
