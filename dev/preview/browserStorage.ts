import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** Separates the app's keys from the preview's own. */
const KEY_PREFIX = 'app/';

function getAllKeys(): string[] {
  return Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
}

export const browserStorage: KeyValueStorage = {
  getAllKeys,
  getString: key => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
  set: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  remove: key => localStorage.removeItem(KEY_PREFIX + key),
  clearAll: () => getAllKeys().forEach(browserStorage.remove),
};
