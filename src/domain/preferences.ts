export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** State of this installation. It is neither exported nor synced. */
export interface Preferences {
  onboarded: boolean;
  appearance: Appearance;
  syncEnabled: boolean;
  forecastEnabled: boolean;
  /** `city` with no selected city means that the user has not chosen a location. */
  locationMode: 'current' | 'city';
  lastSyncAt: string | null;
  lastExportAt: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  onboarded: false,
  appearance: 'system',
  syncEnabled: false,
  forecastEnabled: false,
  locationMode: 'city',
  lastSyncAt: null,
  lastExportAt: null,
};
