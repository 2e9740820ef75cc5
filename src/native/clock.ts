import { millisecondsInMinute } from 'date-fns/constants';
import type { Clock } from '../services/Clock';
import NativeDaycoatCalendar from './specs/NativeDaycoatCalendar';

function scheduleMinuteTick(listener: () => void): void {
  const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
  setTimeout(() => {
    scheduleMinuteTick(listener);
    listener();
  }, delayMs);
}

export const clock: Clock = {
  getNow: () => new Date(),
  refreshTimeZone: () => NativeDaycoatCalendar.refreshTimeZone(),
  addChangeListener(listener) {
    scheduleMinuteTick(listener);
    NativeDaycoatCalendar.onTimeChange(listener);
  },
};
