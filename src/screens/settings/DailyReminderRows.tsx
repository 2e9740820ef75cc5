import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings } from '../../hooks/useStoreState';
import { ClockTimeRow } from './ClockTimeRow';
import { useUpdateSettings } from './useUpdateSettings';

export function DailyReminderRows(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SwitchRow
        icon="mug-saucer"
        title={t('settings.daily.enabled')}
        value={settings.dailyEnabled}
        onChange={dailyEnabled => updateSettings({ dailyEnabled })}
      />
      {settings.dailyEnabled && (
        <>
          <ClockTimeRow
            title={t('settings.daily.time')}
            value={settings.dailyTime}
            onChange={dailyTime => updateSettings({ dailyTime })}
          />
          <SwitchRow
            title={t('settings.daily.weekendEnabled')}
            value={settings.weekendDailyTime !== null}
            onChange={isEnabled =>
              updateSettings({ weekendDailyTime: isEnabled ? settings.dailyTime : null })
            }
          />
          {settings.weekendDailyTime !== null && (
            <ClockTimeRow
              title={t('settings.daily.weekendTime')}
              value={settings.weekendDailyTime}
              onChange={weekendDailyTime => updateSettings({ weekendDailyTime })}
            />
          )}
        </>
      )}
    </>
  );
}
