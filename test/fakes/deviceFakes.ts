import type { Coordinates } from '../../src/domain/cities/city';
import type { Appearance } from '../../src/domain/preferences';
import type { Accessibility, AccessibilityPreferences } from '../../src/services/Accessibility';
import type { AppLifecycle } from '../../src/services/AppLifecycle';
import type { Confirmation, Dialogs } from '../../src/services/Dialogs';
import type { DeviceLocale, LocaleProvider } from '../../src/services/LocaleProvider';
import type { LocationFailure, LocationProvider } from '../../src/services/LocationProvider';
import type { NetworkMonitor } from '../../src/services/NetworkMonitor';
import type { SystemUi } from '../../src/services/SystemUi';

export class FakeLifecycle implements AppLifecycle {
  private isActive = true;
  private listener?: () => void;

  isForeground() {
    return this.isActive;
  }

  addForegroundListener(listener: () => void) {
    this.listener = listener;
  }

  enterBackground() {
    this.isActive = false;
  }

  enterForeground() {
    this.isActive = true;
    this.listener?.();
  }
}

export class FakeNetwork implements NetworkMonitor {
  isOnline = true;
  private listener?: (isOnline: boolean) => void;

  addConnectionListener(listener: (isOnline: boolean) => void) {
    this.listener = listener;
    listener(this.isOnline);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listener?.(isOnline);
  }
}

export class FakeAccessibility implements Accessibility {
  readonly announcements: string[] = [];
  readonly focusedElements: unknown[] = [];
  private listener?: (changes: Partial<AccessibilityPreferences>) => void;

  addPreferenceListener(listener: (changes: Partial<AccessibilityPreferences>) => void) {
    this.listener = listener;
  }

  announceMessage(message: string) {
    this.announcements.push(message);
  }

  focusElement(element: unknown) {
    this.focusedElements.push(element);
  }

  setPreferences(changes: Partial<AccessibilityPreferences>) {
    this.listener?.(changes);
  }
}

export class FakeLocaleProvider implements LocaleProvider {
  locale: DeviceLocale = {
    uses24HourClock: true,
    isMonthFirst: false,
    firstWeekday: 1,
    temperatureUnit: 'celsius',
  };

  getLocale() {
    return { ...this.locale };
  }
}

export const DEFAULT_COORDINATES = { lat: 51.5074, lon: -0.1278 };

export class FakeLocationProvider implements LocationProvider {
  result: Coordinates | LocationFailure = DEFAULT_COORDINATES;
  requestCount = 0;

  async getCoordinates() {
    this.requestCount += 1;
    return this.result;
  }
}

export class FakeSystemUi implements SystemUi {
  appearance: Appearance = 'system';
  hapticCount = 0;
  appSettingsOpenCount = 0;
  readonly openedUrls: string[] = [];

  setAppearance(appearance: Appearance) {
    this.appearance = appearance;
  }

  playSuccessHaptic() {
    this.hapticCount += 1;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openAppSettings() {
    this.appSettingsOpenCount += 1;
  }
}

export class FakeDialogs implements Dialogs {
  /** The user's answer to every confirmation. */
  shouldConfirm = true;
  readonly confirmations: Confirmation[] = [];

  async requestConfirmation(confirmation: Confirmation) {
    this.confirmations.push(confirmation);
    return this.shouldConfirm;
  }
}
