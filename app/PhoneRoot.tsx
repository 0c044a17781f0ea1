import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { BreatheScreen } from '@src/screens/phone/BreatheScreen/BreatheScreen';
import { CalendarScreen } from '@src/screens/phone/CalendarScreen/CalendarScreen';
import { DayScreen } from '@src/screens/phone/DayScreen/DayScreen';
import { InsightsScreen } from '@src/screens/phone/InsightsScreen/InsightsScreen';
import { LessonScreen } from '@src/screens/phone/LessonScreen/LessonScreen';
import { PatternEditorScreen } from '@src/screens/phone/PatternEditorScreen/PatternEditorScreen';
import { PrivacyScreen } from '@src/screens/phone/PrivacyScreen/PrivacyScreen';
import { SessionDetailScreen } from '@src/screens/phone/SessionDetailScreen/SessionDetailScreen';
import { SettingsScreen } from '@src/screens/phone/SettingsScreen/SettingsScreen';
import { SetupScreen } from '@src/screens/phone/SetupScreen/SetupScreen';
import { SummaryScreen } from '@src/screens/phone/SummaryScreen/SummaryScreen';
import { SessionScreen } from '@src/screens/practice/SessionScreen/SessionScreen';
import type { PhoneRoutes } from '@src/screens/routes';
import { openPhoneRuntime } from '@src/state/phoneRuntime';
import type { PhoneServices } from '@src/state/services';
import { useReminderUpkeep } from '@src/state/useReminderUpkeep';
import {
  PhoneRuntimeContext,
  RuntimeContext,
  useIsDim,
  usePhoneRuntime,
  useSettings,
  useStage,
} from '@src/state/useRuntime';

import { Shell } from './Shell';
import { Startup, type RootProps } from './Startup';

const Stack = createNativeStackNavigator<PhoneRoutes>();

const useSystemPalette = (): 'light' | 'dark' => (useColorScheme() === 'dark' ? 'dark' : 'light');

const PhoneStack = (): ReactNode => {
  const { privacyRequests } = usePhoneRuntime().services;
  const { theme } = useSettings();
  const systemPalette = useSystemPalette();
  const palette = theme === 'system' ? systemPalette : theme;
  const stage = useStage();
  const isDim = useIsDim();
  const navigation = useNavigationContainerRef<PhoneRoutes>();
  useReminderUpkeep();
  useEffect(
    () => privacyRequests.subscribe(() => navigation.navigate('Privacy')),
    [navigation, privacyRequests],
  );

  return (
    <Shell palette={palette} navigation={navigation}>
      <StatusBar hidden={isDim} style={palette === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: stage === 'browsing' ? 'default' : 'fade' }}
      >
        {stage === 'session' && (
          <Stack.Screen
            name="Session"
            component={SessionScreen}
            options={{ autoHideHomeIndicator: true, navigationBarHidden: isDim }}
          />
        )}
        {stage === 'summary' && <Stack.Screen name="Summary" component={SummaryScreen} />}
        {stage === 'browsing' && (
          <>
            <Stack.Screen name="Calendar" component={CalendarScreen} />
            <Stack.Screen name="Day" component={DayScreen} />
            <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Breathe" component={BreatheScreen} />
            <Stack.Screen name="Setup" component={SetupScreen} />
            <Stack.Screen name="PatternEditor" component={PatternEditorScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} />
          </>
        )}
        {stage !== 'session' && <Stack.Screen name="Privacy" component={PrivacyScreen} />}
      </Stack.Navigator>
    </Shell>
  );
};

export const PhoneRoot = (root: RootProps<PhoneServices>): ReactNode => (
  <Startup {...root} open={openPhoneRuntime} palette={useSystemPalette()}>
    {(runtime) => (
      <RuntimeContext value={runtime}>
        <PhoneRuntimeContext value={runtime}>
          <PhoneStack />
        </PhoneRuntimeContext>
      </RuntimeContext>
    )}
  </Startup>
);
