import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { hideToast } from '../components/toast/showToast';
import { useDevice, usePreference } from '../hooks/useStoreState';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicenseScreen } from '../screens/about/LicenseScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { ApplicationFormScreen } from '../screens/applicationForm/ApplicationFormScreen';
import { CitiesScreen } from '../screens/cities/CitiesScreen';
import { DayScreen } from '../screens/day/DayScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ProductFormScreen } from '../screens/productForm/ProductFormScreen';
import { ProductsScreen } from '../screens/products/ProductsScreen';
import { QuickLogDefaultsScreen } from '../screens/quickLogDefaults/QuickLogDefaultsScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { ReapplySettingsScreen } from '../screens/settings/ReapplySettingsScreen';
import { SurfacesScreen } from '../screens/surfaces/SurfacesScreen';
import { WaterTimerScreen } from '../screens/waterTimer/WaterTimerScreen';
import { type Colors, colorsByScheme, ColorSchemeContext } from '../theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme(baseTheme: Theme, colors: Colors): Theme {
  const { primary, background, secondaryBackground: card, divider: border } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, border } };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, colorsByScheme.light),
  dark: createNavigationTheme(DarkTheme, colorsByScheme.dark),
};

/** A sheet starts below the status bar, so it measures its own safe area. */
function renderSheetLayout({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaProvider>{children}</SafeAreaProvider>;
}

export function RootNavigator(): ReactNode {
  const theme = NAVIGATION_THEMES[useContext(ColorSchemeContext)];
  const isOnboarded = usePreference('onboarded');
  const animation = useDevice('isReduceMotionEnabled') ? 'fade' : 'default';

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        // A toast must not offer Edit or Undo for an entry that a form has changed since.
        screenListeners={{ focus: hideToast }}
      >
        {isOnboarded ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Day" component={DayScreen} />
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="Products" component={ProductsScreen} />
            <Stack.Screen name="QuickLogDefaults" component={QuickLogDefaultsScreen} />
            <Stack.Screen name="Surfaces" component={SurfacesScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="License" component={LicenseScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Group screenOptions={{ presentation: 'modal' }} screenLayout={renderSheetLayout}>
          <Stack.Screen name="ApplicationForm" component={ApplicationFormScreen} />
          <Stack.Screen name="ProductForm" component={ProductFormScreen} />
          <Stack.Screen name="ReapplySettings" component={ReapplySettingsScreen} />
          <Stack.Screen name="WaterTimer" component={WaterTimerScreen} />
          <Stack.Screen name="Cities" component={CitiesScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
