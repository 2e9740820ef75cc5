import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { useAppStore } from '../hooks/useAppContext';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { UvScreen } from '../screens/uv/UvScreen';
import {
  createStyleHook,
  fontFamilies,
  radii,
  TAB_BAR_HEIGHT,
  textVariants,
  useColors,
} from '../theme';
import type { RootScreenProps, TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function TabIcon({ icon, isFocused }: { icon: IconName; isFocused: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.icon, isFocused && styles.focusedIcon]}>
      <Icon name={icon} size={16} color={isFocused ? 'primary' : 'mutedForeground'} />
    </View>
  );
}

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} /> };
}

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { responses } = useAppStore();

  useEffect(
    () =>
      responses.state.subscribe((current, previous) => {
        if (current.openCount !== previous.openCount) {
          navigation.popTo('Tabs', { screen: 'Today' });
        }
      }),
    [navigation, responses],
  );

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.mutedForeground,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.icon,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions(t('today.title'), 'droplet')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('history.title'), 'calendar-check')}
      />
      <Tab.Screen
        name="Uv"
        component={UvScreen}
        options={createTabOptions(t('uv.title'), 'cloud-sun')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'gear')}
      />
    </Tab.Navigator>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: { paddingTop: 2 },
  label: {
    fontFamily: fontFamilies.medium,
    fontWeight: 'normal',
    fontSize: textVariants.small.fontSize,
    lineHeight: textVariants.small.lineHeight,
  },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radii.pill,
  },
  focusedIcon: { backgroundColor: colors.primaryContainer },
}));
