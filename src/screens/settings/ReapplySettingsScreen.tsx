import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SheetScreen } from '../../components/layout/SheetScreen';
import { PermissionBanner } from '../../components/PermissionBanner';
import { ReapplyReminderRows } from './ReapplyReminderRows';

/** The reapply settings alone, opened from the status card. */
export function ReapplySettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetScreen title={t('settings.reminders')}>
      <Card>
        <PermissionBanner />
        <ReapplyReminderRows />
      </Card>
    </SheetScreen>
  );
}
