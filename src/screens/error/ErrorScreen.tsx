import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useExportHandlers } from '../../components/useExportHandlers';

/** Replaces the navigator after a render error. The store lives outside React and is unaffected. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const exporter = useExportHandlers();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          <EmptyState
            isWarning
            icon="triangle-exclamation"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
          >
            <Button label={t('common.retry')} onPress={resetErrorBoundary} />
            <Button
              variant="secondary"
              label={t('data.export.backup')}
              onPress={exporter.exportBackup}
            />
          </EmptyState>
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 40 },
});
