import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '../../components/Note';
import { SwitchRow } from '../../components/SwitchRow';
import { REAPPLY_INTERVAL_RANGE } from '../../domain/settings';
import { useSettings } from '../../hooks/useStoreState';
import { DurationRow } from './DurationRow';
import { useUpdateSettings } from './useUpdateSettings';
import { WindowRow } from './WindowRow';

export function ReapplyReminderRows(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SwitchRow
        icon="rotate"
        title={t('settings.reapply.enabled')}
        value={settings.reapplyEnabled}
        onChange={reapplyEnabled => updateSettings({ reapplyEnabled })}
      />
      {settings.reapplyEnabled && (
        <DurationRow
          title={t('settings.reapply.interval')}
          limits={REAPPLY_INTERVAL_RANGE}
          minutes={settings.reapplyIntervalMin}
          onChange={reapplyIntervalMin => updateSettings({ reapplyIntervalMin })}
        />
      )}
      <Note text={t('settings.reapply.labelGuidance')} />
      {settings.reapplyEnabled && (
        <>
          <WindowRow savedWindow={settings} onChange={updateSettings} />
          <SwitchRow
            title={t('settings.reapply.repeat')}
            subtitle={t('settings.reapply.repeatDetail')}
            value={settings.reapplyRepeatEnabled}
            onChange={reapplyRepeatEnabled => updateSettings({ reapplyRepeatEnabled })}
          />
        </>
      )}
    </>
  );
}
