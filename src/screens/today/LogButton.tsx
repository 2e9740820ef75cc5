import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { runWrite, showToast } from '../../components/toast/showToast';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useDevice } from '../../hooks/useStoreState';
import { formatTime } from '../../i18n/formatDates';

export function LogButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applications } = useAppStore();
  const { accessibility, systemUi } = useServices();
  const locale = useDevice('locale');

  function undoLog(applicationId: string): void {
    applications.deleteApplication(applicationId);
    accessibility.announceMessage(t('today.logRemoved'));
  }

  function logNow(): void {
    const { application, isRepeat } = applications.logNow();
    const applicationId = application.id;
    const time = formatTime(new Date(application.appliedAt), locale);
    const undo = { label: t('common.undo'), onPress: () => runWrite(() => undoLog(applicationId)) };
    const edit = {
      label: t('common.edit'),
      onPress: () => navigation.navigate('ApplicationForm', { applicationId }),
    };
    systemUi.playSuccessHaptic();
    showToast(
      isRepeat
        ? { icon: 'clone', message: t('today.loggedAgain'), actions: [undo] }
        : { icon: 'circle-check', message: t('today.logged', { time }), actions: [edit, undo] },
    );
  }

  return (
    <Button
      variant="accent"
      size="large"
      icon="droplet"
      label={t('today.log')}
      onPress={() => runWrite(logNow)}
    />
  );
}
