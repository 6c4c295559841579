import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '@/domain/localTime';
import type { Instant } from '@/domain/time';

export type TabParamList = {
  Now: undefined;
  Outlook: undefined;
  Bite: undefined;
  Settings: undefined;
};

/** Screens show the active location, unless they take a `locationId`. */
export type RootStackParamList = {
  Disclaimer: undefined;
  FirstLocation: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  HourDetail: { time: Instant };
  Day: { date: LocalDate };
  Alerts: undefined;
  ZipEntry: undefined;
  Limits: undefined;
  About: undefined;
  Launches: undefined;
  AddLaunch: undefined;
  LaunchEditor: { locationId: string };
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // React Navigation's documented way to type `useNavigation`.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
