import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { LinkRow } from '../../components/LinkRow';
import { PermissionBanner } from '../../components/PermissionBanner';
import { AppearanceCard } from './AppearanceCard';
import { DailyReminderRows } from './DailyReminderRows';
import { DataCard } from './DataCard';
import { EraseButton } from './EraseButton';
import { LoggingCard } from './LoggingCard';
import { NotificationsCard } from './NotificationsCard';
import { ReapplyReminderRows } from './ReapplyReminderRows';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenScrollView>
        <LargeTitle title={t('settings.title')} overline={t('common.appName')} />
        <PermissionBanner />
        <Card title={t('settings.daily.title')}>
          <DailyReminderRows />
        </Card>
        <Card title={t('settings.reapply.title')}>
          <ReapplyReminderRows />
        </Card>
        <NotificationsCard />
        <LoggingCard />
        <DataCard />
        <AppearanceCard />
        <Card>
          <LinkRow
            icon="circle-info"
            title={t('about.title')}
            subtitle={t('about.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
        <EraseButton />
      </ScreenScrollView>
    </Screen>
  );
}
