import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardText } from '../../components/Card';
import { SheetScreen } from '../../components/layout/SheetScreen';
import { LinkRow } from '../../components/LinkRow';
import { Note } from '../../components/Note';
import { SyncControls } from '../../components/SyncControls';
import { useHistory } from '../../hooks/useHistory';
import type { RootScreenProps } from '../../navigation/routes';

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const count = useHistory().getApplicationCount();
  return (
    <SheetScreen title={t('data.restore.title')}>
      <Card title={t('data.restore.cloudTitle')}>
        <CardText text={t('data.restore.cloudNote')} />
        <SyncControls />
      </Card>
      <Card title={t('data.restore.fileTitle')}>
        <LinkRow
          icon="file-import"
          title={t('data.import.title')}
          subtitle={t('data.restore.fileDetail')}
          onPress={() => navigation.navigate('Import')}
        />
      </Card>
      <Note icon="mobile-screen" text={t('data.restore.localCount', { count })} />
    </SheetScreen>
  );
}
