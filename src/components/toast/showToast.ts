import Toast from 'react-native-toast-message';
import { i18n } from '../../i18n';
import type { IconName } from '../Icon';

export interface ToastContent {
  icon: IconName;
  message: string;
  actions?: { label: string; onPress(): void }[];
}

export function showToast(content: ToastContent): void {
  Toast.show({ props: content });
}

export function hideToast(): void {
  Toast.hide();
}

export function showErrorToast(message: string): void {
  showToast({ icon: 'triangle-exclamation', message });
}

export function showLinkError(): void {
  showErrorToast(i18n.t('common.linkFailed'));
}

/** Runs a store action, and shows an error when storage rejects its write. */
export function runWrite(write: () => void): void {
  try {
    write();
  } catch {
    showErrorToast(i18n.t('common.saveFailed'));
  }
}
