import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastAnimationConfig, type ToastConfig } from 'react-native-toast-message';
import { useDevice } from '../../hooks/useStoreState';
import { CARD_GAP, TAB_BAR_HEIGHT } from '../../theme';
import { ToastView } from './ToastView';

const VISIBILITY_MS = 5000;
const SCREEN_READER_VISIBILITY_MS = 60_000;

const TOAST_CONFIG: ToastConfig = {
  daycoat: ({ isVisible, props, hide }) => isVisible && <ToastView content={props} onHide={hide} />,
};

/** The library always slides. `ToastView` animates itself, and follows the reduced motion setting. */
const NO_ANIMATION: ToastAnimationConfig = { type: 'timing', duration: 0 };

/** Shows toasts. A native sheet covers the root host, so it mounts its own, which takes priority. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isScreenReaderEnabled = useDevice('isScreenReaderEnabled');
  return (
    <Toast
      type="daycoat"
      config={TOAST_CONFIG}
      animationConfig={NO_ANIMATION}
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + CARD_GAP}
      visibilityTime={isScreenReaderEnabled ? SCREEN_READER_VISIBILITY_MS : VISIBILITY_MS}
    />
  );
}
