import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { runWrite } from '../../components/toast/showToast';
import type { ReapplyStatus } from '../../domain/reminders/reapplyStatus';
import { useAppStore } from '../../hooks/useAppContext';

/** The secondary actions of the status card, which appear once today has a log. */
export function StatusActions({ statusKind }: { statusKind: ReapplyStatus['kind'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { overrides } = useAppStore();
  if (statusKind === 'notLogged') {
    return null;
  }

  const openSettings = (): void => navigation.navigate('ReapplySettings');
  const suppress = {
    label: t('today.actions.suppress'),
    onPress: () => runWrite(overrides.suppressReapplyToday),
  };
  const reminderAction = {
    counting: suppress,
    due: suppress,
    suppressed: {
      label: t('today.actions.resume'),
      onPress: () => runWrite(overrides.resumeReapply),
    },
    outsideWindow: { label: t('today.actions.changeHours'), onPress: openSettings },
    disabled: { label: t('today.actions.enableReapply'), onPress: openSettings },
    windowEnded: null,
  }[statusKind];

  return (
    <View style={styles.actions}>
      <Button
        variant="overlay"
        size="small"
        style={styles.action}
        label={t('waterTimer.title')}
        onPress={() => navigation.navigate('WaterTimer')}
      />
      {reminderAction && (
        <Button variant="overlay" size="small" style={styles.action} {...reminderAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});
