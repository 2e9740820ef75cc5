import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SheetScreen } from '../../components/layout/SheetScreen';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { showToast } from '../../components/toast/showToast';
import { useAppStore } from '../../hooks/useAppContext';
import type { RootScreenProps } from '../../navigation/routes';
import { ChangeRows } from './ChangeRows';
import { formatBackupError } from './formatBackupError';
import { ImportResultCard } from './ImportResultCard';
import { ImportReviewCards } from './ImportReviewCards';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const { importer } = useAppStore();
  const state = useStore(importer.state);

  usePreventRemove('progress' in state, () =>
    showToast({ icon: 'hourglass-half', message: t('data.import.inProgress') }),
  );
  useEffect(() => () => importer.reset(), [importer]);

  const chooseFileButton = (
    <Button label={t('data.import.chooseFile')} icon="folder-open" onPress={importer.pickBackup} />
  );

  function renderPhase(): ReactNode {
    switch (state.phase) {
      case 'idle':
        return (
          <Card>
            <EmptyState
              icon="file-import"
              title={t('data.import.introTitle')}
              message={t('data.import.introMessage')}
            />
            {chooseFileButton}
          </Card>
        );
      case 'validating':
      case 'merging':
        return (
          <Card>
            <EmptyState icon="file-import">
              <ProgressBar
                label={t(`data.import.${state.phase}`)}
                valueText={t('common.percent', { percent: Math.round(state.progress * 100) })}
                fraction={state.progress}
              />
            </EmptyState>
          </Card>
        );
      case 'review':
        return <ImportReviewCards review={state} />;
      case 'completed':
        return (
          <ImportResultCard
            title={t('data.import.completedTitle')}
            message={state.hasRestoredSettings ? t('data.import.settingsRestored') : undefined}
          >
            <ChangeRows changes={state.changes} />
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          </ImportResultCard>
        );
      case 'invalid':
        return (
          <ImportResultCard
            isFailure
            title={t('data.import.invalidTitle')}
            message={formatBackupError(state.reason)}
          >
            <ListRow icon="check" title={t('data.import.nothingChanged')} />
            {chooseFileButton}
          </ImportResultCard>
        );
      case 'readFailed':
      case 'writeFailed':
        return (
          <ImportResultCard
            isFailure
            title={t(`data.import.${state.phase}Title`)}
            message={t(`data.import.${state.phase}Message`)}
          >
            {chooseFileButton}
          </ImportResultCard>
        );
    }
  }

  return <SheetScreen title={t('data.import.title')}>{renderPhase()}</SheetScreen>;
}
