import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import manifest from '../../../package.json';
import { Card } from '../../components/Card';
import { GradientCard } from '../../components/graphics/GradientCard';
import { Logo } from '../../components/graphics/Logo';
import { InfoRow } from '../../components/InfoRow';
import { StackScreen } from '../../components/layout/StackScreen';
import { LinkRow } from '../../components/LinkRow';
import { Note } from '../../components/Note';
import { Typography } from '../../components/Typography';
import type { RootScreenProps } from '../../navigation/routes';

const PRIVACY_TOPICS = [
  { name: 'local', icon: 'mobile-screen' },
  { name: 'location', icon: 'location-arrow' },
  { name: 'sync', icon: 'cloud' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.title')}>
      <GradientCard gradient="active">
        <View style={styles.identity}>
          <Logo size={88} />
          <Typography variant="title" color="onGradient">
            {t('common.appName')}
          </Typography>
          <Typography color="onGradient" align="center">
            {t('about.tagline')}
          </Typography>
          <Typography variant="caption" color="onGradientMuted">
            {t('about.version', { version: manifest.version })}
          </Typography>
        </View>
      </GradientCard>
      <Card title={t('about.privacy.title')}>
        {PRIVACY_TOPICS.map(({ name, icon }) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`about.privacy.${name}.title`)}
            text={t(`about.privacy.${name}.message`)}
          />
        ))}
      </Card>
      <Card>
        <LinkRow
          icon="scale-balanced"
          title={t('about.licenses')}
          subtitle={t('about.licensesSummary')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
      <Note text={t('about.disclaimer')} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, padding: 20 },
});
