import { useNavigation } from '@react-navigation/native';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastHost } from '../toast/ToastHost';
import { BarButton, NavigationBar } from './NavigationBar';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface SheetScreenProps {
  title: string;
  /** Makes the sheet a form, with Cancel and Save in place of Close. */
  onSave?: () => void;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A screen that is presented as a sheet. */
export function SheetScreen({ title, onSave, scrollRef, children }: SheetScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <NavigationBar
        title={title}
        leading={
          <BarButton
            label={t(onSave ? 'common.cancel' : 'common.close')}
            onPress={navigation.goBack}
          />
        }
        trailing={onSave && <BarButton isProminent label={t('common.save')} onPress={onSave} />}
      />
      <ScreenScrollView bottomInset={insets.bottom} scrollRef={scrollRef}>
        {children}
      </ScreenScrollView>
      <ToastHost />
    </Screen>
  );
}
