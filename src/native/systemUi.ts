import { Appearance, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { SystemUi } from '../services/SystemUi';

export const systemUi: SystemUi = {
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  playSuccessHaptic: () => trigger('notificationSuccess'),
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
