import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppStore } from '../hooks/useAppContext';
import { Banner } from './Banner';
import { useOpenSettingsAction } from './useOpenSettingsAction';

/** Shown while notifications are not allowed, with the step that allows them. */
export function PermissionBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useAppStore();
  const openSettingsAction = useOpenSettingsAction();
  const permission = useStore(reminders.state, state => state.permission);
  if (permission === null || permission === 'granted') {
    return null;
  }

  const actions = {
    denied: openSettingsAction,
    undetermined: {
      label: t('reminders.permission.turnOn'),
      accessibilityLabel: t('reminders.permission.turnOnLabel'),
      onPress: reminders.requestPermission,
    },
  };
  return (
    <Banner
      icon="bell-slash"
      title={t(`reminders.permission.${permission}`)}
      message={message}
      action={actions[permission]}
    />
  );
}
