// These keys are a released format. See docs/data.md before changing one.

export const SCHEMA_VERSION = '1';

export const STORAGE_KEYS = {
  schemaVersion: 'schemaVersion',
  settings: 'settings',
  preferences: 'preferences',
  reminderOverrides: 'reminderOverrides',
  savedCities: 'savedCities',
  weatherCache: 'weatherCache',
  syncMetadata: 'syncMetadata',
  unreportedCorruptCount: 'unreportedCorruptCount',
} as const;

export const KEY_PREFIXES = {
  application: 'application:',
  product: 'product:',
  dirty: 'dirty:',
  corrupt: 'corrupt:',
} as const;
