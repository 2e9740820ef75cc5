import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DayNumber } from '../domain/day';

export type TabParamList = {
  Today: undefined;
  History: undefined;
  Uv: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  Day: { day: DayNumber };
  Insights: undefined;
  Products: undefined;
  QuickLogDefaults: undefined;
  Surfaces: undefined;
  About: undefined;
  Licenses: undefined;
  License: { name: string; text: string };
  /** Edits `applicationId`, or adds an application on `day`, which defaults to today. */
  ApplicationForm: { applicationId?: string; day?: DayNumber };
  /** Edits the product, or creates it when no product has `productId`. */
  ProductForm: { productId: string };
  ReapplySettings: undefined;
  WaterTimer: undefined;
  Cities: undefined;
  Restore: undefined;
  Import: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
