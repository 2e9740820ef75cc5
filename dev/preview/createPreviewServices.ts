import type { Accessibility } from '../../src/services/Accessibility';
import type { Services } from '../../src/services/Services';
import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { DEFAULT_COORDINATES } from '../../test/fakes/deviceFakes';
import { browserDialogs } from './browserDialogs';
import { browserFileTransfer } from './browserFileTransfer';
import { browserLocaleProvider } from './browserLocale';
import { browserPickers } from './browserPickers';
import { browserStorage } from './browserStorage';
import { persistDeviceState } from './persistDeviceState';
import { PreviewClock } from './PreviewClock';

type BrowserServiceName =
  'accessibility' | 'dialogs' | 'fileTransfer' | 'localeProvider' | 'storage' | 'systemUi';

/** The test fakes, except where the browser has an equivalent of the service. */
export type PreviewServices = Omit<FakeServices, BrowserServiceName> &
  Pick<Services, BrowserServiceName>;

const browserAccessibility: Accessibility = {
  addPreferenceListener(listener) {
    const query = matchMedia('(prefers-reduced-motion: reduce)');
    const reportPreference = (): void => listener({ isReduceMotionEnabled: query.matches });
    query.addEventListener('change', reportPreference);
    reportPreference();
  },
  // Browsers announce an element with the alert role by themselves.
  announceMessage: () => {},
  focusElement: element => element.focus(),
};

export function createPreviewServices(): PreviewServices {
  const fakes = createFakeServices({ clock: new PreviewClock() });
  fakes.uvProvider.mode = 'week';
  persistDeviceState(fakes);
  document.addEventListener('visibilitychange', () =>
    document.hidden ? fakes.lifecycle.enterBackground() : fakes.lifecycle.enterForeground(),
  );

  async function simulateAppSettings(): Promise<void> {
    const isAllowed = await browserDialogs.requestConfirmation({
      title: 'System settings',
      message: 'On an iPhone this opens the Settings app. Allow notifications and location?',
      confirmLabel: 'Allow',
      cancelLabel: 'Cancel',
    });
    if (isAllowed) {
      fakes.reminderScheduler.permission = 'granted';
      fakes.locationProvider.result = DEFAULT_COORDINATES;
      fakes.lifecycle.enterForeground();
    }
  }

  return {
    ...fakes,
    accessibility: browserAccessibility,
    dialogs: browserDialogs,
    fileTransfer: browserFileTransfer,
    localeProvider: browserLocaleProvider,
    pickers: browserPickers,
    storage: browserStorage,
    systemUi: {
      setAppearance(appearance) {
        document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
      },
      playSuccessHaptic: () => {},
      async openUrl(url) {
        window.open(url);
      },
      openAppSettings: simulateAppSettings,
    },
    createId: () => crypto.randomUUID(),
    loadCityList: async () => (await import('../../assets/cities.json')).default,
  };
}
