import { AccessibilityInfo } from 'react-native';
import type { Accessibility } from '../services/Accessibility';

/** VoiceOver ignores a focus request for a view that is still transparent. */
const FOCUS_DELAY_MS = 300;

export const accessibility: Accessibility = {
  addPreferenceListener(listener) {
    const setReduceMotion = (isReduceMotionEnabled: boolean): void =>
      listener({ isReduceMotionEnabled });
    const setScreenReader = (isScreenReaderEnabled: boolean): void =>
      listener({ isScreenReaderEnabled });
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
    AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);
  },
  announceMessage(message) {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },
  focusElement(element) {
    setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'), FOCUS_DELAY_MS);
  },
};
