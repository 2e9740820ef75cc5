import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '../RoundButton';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface StackScreenProps {
  title: string;
  children: ReactNode;
}

/** A pushed screen with a back button. */
export function StackScreen({ title, children }: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <NavigationBar
        title={title}
        leading={
          <RoundButton
            hasBorder
            icon="chevron-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        }
      />
      <ScreenScrollView bottomInset={insets.bottom}>{children}</ScreenScrollView>
    </Screen>
  );
}
