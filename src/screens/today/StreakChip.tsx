import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { getCurrentStreak } from '../../domain/streak';
import { useHistory } from '../../hooks/useHistory';
import { useDevice } from '../../hooks/useStoreState';

export function StreakChip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const streak = getCurrentStreak(useHistory(), useDevice('today'));
  return (
    <Chip
      icon="fire"
      iconColor="streak"
      label={t('today.streak', { count: streak })}
      onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
    />
  );
}
