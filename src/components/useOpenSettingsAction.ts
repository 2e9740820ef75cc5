import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useAppContext';
import type { BannerAction } from './Banner';
import { showLinkError } from './toast/showToast';

/** Returns the banner action that opens Daycoat's page in the Settings app. */
export function useOpenSettingsAction(): BannerAction {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  return {
    label: t('common.openSettings'),
    accessibilityLabel: t('common.openSettingsLabel'),
    onPress: () => systemUi.openAppSettings().catch(showLinkError),
  };
}
