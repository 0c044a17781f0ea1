import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { SwipeBack } from '@src/components/layout/SwipeBack';
import { WatchBodyContext } from '@src/components/layout/WatchPage';
import { SessionScreen } from '@src/screens/practice/SessionScreen/SessionScreen';
import type { WatchRoutes } from '@src/screens/routes';
import { GardenScreen } from '@src/screens/watch/GardenScreen/GardenScreen';
import { HomeScreen } from '@src/screens/watch/HomeScreen/HomeScreen';
import { LessonScreen } from '@src/screens/watch/LessonScreen/LessonScreen';
import { SetupScreen } from '@src/screens/watch/SetupScreen/SetupScreen';
import { SummaryScreen } from '@src/screens/watch/SummaryScreen/SummaryScreen';
import { openRuntime } from '@src/state/runtime';
import type { WatchFace, WatchServices } from '@src/state/services';
import { planSuggested } from '@src/state/suggestion';
import { RuntimeContext, useRuntime, useStage } from '@src/state/useRuntime';

import { Shell } from './Shell';
import { Startup, type RootProps } from './Startup';

const Stack = createNativeStackNavigator<WatchRoutes>();

const WatchStack = ({ quickStart }: Pick<WatchServices, 'quickStart'>): ReactNode => {
  const runtime = useRuntime();
  const stage = useStage();
  const navigation = useNavigationContainerRef<WatchRoutes>();

  useEffect(() => {
    const start = async (): Promise<void> => {
      const plan = await planSuggested(runtime);
      // If it cannot start, Setup is where Start can be pressed again, and says why it fails.
      await runtime.runner
        .start(plan)
        .catch(() => navigation.navigate('Setup', { pattern: plan.pattern }));
    };
    return quickStart.subscribe(() => void start());
  }, [navigation, quickStart, runtime]);

  const goBack = (): void => {
    if (stage === 'session') runtime.services.player.pause('user');
    else if (stage === 'summary') runtime.runner.dismissSummary();
    else if (navigation.canGoBack()) navigation.goBack();
    else BackHandler.exitApp();
  };

  return (
    <Shell palette="watch" navigation={navigation}>
      <SwipeBack onSwipe={goBack}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
          {stage === 'session' && <Stack.Screen name="Session" component={SessionScreen} />}
          {stage === 'summary' && <Stack.Screen name="Summary" component={SummaryScreen} />}
          {stage === 'browsing' && (
            <>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen name="Setup" component={SetupScreen} />
              <Stack.Screen name="Garden" component={GardenScreen} />
              <Stack.Screen name="Lesson" component={LessonScreen} />
            </>
          )}
        </Stack.Navigator>
      </SwipeBack>
    </Shell>
  );
};

export const WatchRoot = ({
  face,
  ...root
}: RootProps<WatchServices> & { face: WatchFace }): ReactNode => {
  const { rotary, quickStart } = root.services;
  const body = useMemo(() => ({ face, rotary }), [face, rotary]);
  return (
    <WatchBodyContext value={body}>
      <Startup {...root} open={openRuntime} palette="watch">
        {(runtime) => (
          <RuntimeContext value={runtime}>
            <WatchStack quickStart={quickStart} />
          </RuntimeContext>
        )}
      </Startup>
    </WatchBodyContext>
  );
};
