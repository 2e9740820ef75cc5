import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { type DayNumber, getDayNumber } from '../domain/day';
import type { AccessibilityPreferences } from '../services/Accessibility';
import type { DeviceLocale } from '../services/LocaleProvider';
import type { Services } from '../services/Services';

interface ClockState {
  now: Date;
  today: DayNumber;
  timeZone: string;
}

export interface DeviceState extends ClockState, AccessibilityPreferences {
  locale: DeviceLocale;
  isOnline: boolean;
}

/** Mirrors the device's clock and system settings. */
export interface DeviceStore {
  state: StoreApi<DeviceState>;
  /** Reads the time and the time zone into the state, and returns the time. */
  refreshClock(): Date;
  refreshLocale(): void;
}

export function createDeviceStore(services: Services): DeviceStore {
  const { accessibility, clock, localeProvider, network } = services;

  function readClock(): ClockState {
    const timeZone = clock.refreshTimeZone();
    const now = clock.getNow();
    return { now, today: getDayNumber(now), timeZone };
  }

  const state = createStore<DeviceState>(() => ({
    ...readClock(),
    locale: localeProvider.getLocale(),
    isOnline: true,
    isReduceMotionEnabled: false,
    isScreenReaderEnabled: false,
  }));
  network.addConnectionListener(isOnline => state.setState({ isOnline }));
  accessibility.addPreferenceListener(changes => state.setState(changes));

  return {
    state,
    refreshClock() {
      state.setState(readClock());
      return state.getState().now;
    },
    refreshLocale() {
      const locale = localeProvider.getLocale();
      if (!shallow(locale, state.getState().locale)) {
        state.setState({ locale });
      }
    },
  };
}
