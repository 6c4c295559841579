import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppData } from '@/hooks/useAppStore';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { AddLaunchScreen } from '@/screens/addLaunch/AddLaunchScreen';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { BiteScreen } from '@/screens/bite/BiteScreen';
import { DayScreen } from '@/screens/day/DayScreen';
import { DisclaimerScreen } from '@/screens/firstLaunch/DisclaimerScreen';
import { ZipEntryScreen } from '@/screens/firstLaunch/ZipEntryScreen';
import { HourDetailScreen } from '@/screens/hourDetail/HourDetailScreen';
import { LaunchEditorScreen } from '@/screens/launchEditor/LaunchEditorScreen';
import { LaunchesScreen } from '@/screens/launches/LaunchesScreen';
import { LimitsScreen } from '@/screens/limits/LimitsScreen';
import { NowScreen } from '@/screens/now/NowScreen';
import { OutlookScreen } from '@/screens/outlook/OutlookScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { RootStackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Now" component={NowScreen} />
      <Tab.Screen name="Outlook" component={OutlookScreen} />
      <Tab.Screen name="Bite" component={BiteScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootStack(): ReactElement {
  const isDisclaimerAccepted = useAppData((state) => state.preferences.disclaimerAccepted);
  const hasLocation = useAppData((state) => state.locations.saved.length > 0);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!isDisclaimerAccepted && <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />}
      {isDisclaimerAccepted && !hasLocation && (
        <Stack.Screen name="FirstLocation" component={ZipEntryScreen} />
      )}
      {isDisclaimerAccepted && hasLocation && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="HourDetail" component={HourDetailScreen} />
          {/* On iOS 26 a swipe anywhere goes back, which would take the drag from the charts. */}
          <Stack.Screen name="Day" component={DayScreen} options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="ZipEntry" component={ZipEntryScreen} />
          <Stack.Screen name="Limits" component={LimitsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Launches" component={LaunchesScreen} />
          <Stack.Screen name="AddLaunch" component={AddLaunchScreen} />
          <Stack.Screen name="LaunchEditor" component={LaunchEditorScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
