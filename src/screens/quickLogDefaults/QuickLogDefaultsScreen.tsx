import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailsCards } from '../../components/form/DetailsCards';
import { StackScreen } from '../../components/layout/StackScreen';
import { Note } from '../../components/Note';
import { runWrite } from '../../components/toast/showToast';
import { useAppStore } from '../../hooks/useAppContext';
import { useSettings } from '../../hooks/useStoreState';

export function QuickLogDefaultsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useAppStore();
  const { quickLogDefaults } = useSettings();
  return (
    <StackScreen title={t('settings.quickLogDefaults.title')}>
      <Note icon="bolt" text={t('settings.quickLogDefaults.note')} />
      <DetailsCards
        value={quickLogDefaults}
        onChange={details => runWrite(() => settings.update({ quickLogDefaults: details }))}
      />
    </StackScreen>
  );
}
