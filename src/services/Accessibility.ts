import type { HostInstance } from 'react-native';

export interface AccessibilityPreferences {
  isReduceMotionEnabled: boolean;
  isScreenReaderEnabled: boolean;
}

export interface Accessibility {
  /** Calls `listener` with the current values, and again with each one that changes. */
  addPreferenceListener(listener: (changes: Partial<AccessibilityPreferences>) => void): void;
  announceMessage(message: string): void;
  /** Moves the screen reader's focus to `element`. */
  focusElement(element: HostInstance): void;
}
