import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PillButton, RoundButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Touchable } from '@src/components/ui/Touchable';
import { useBackButton } from '@src/components/useBackButton';
import { stepAt } from '@src/core/timeline/timeline';
import { isInTheDark, type LiveSession } from '@src/state/sessionRunner';
import { useIsOnScreen } from '@src/state/usePresence';
import { useRunner, useRuntime } from '@src/state/useRuntime';
import { useScreenAwake } from '@src/state/useScreenAwake';
import { useTheme } from '@src/theme/ThemeScope';

import { Darkness } from '../Darkness';
import { Ring } from './components/Ring';
import { useStyles } from './SessionScreen.styles';

const Warning = ({ text }: { text: string }): ReactNode => (
  <ThemedText role="alert" aria-live="polite" variant="caption" tone="ink" isCentred>
    {text}
  </ThemedText>
);

const Words = ({ live: { session, timeline, snapshot } }: { live: LiveSession }): ReactNode => {
  const { t } = useTranslation();
  const step = stepAt(timeline, snapshot.activeMs);
  const phase = step ? t(`phases.${step.kind}.name`) : t('session.settle');
  return (
    <>
      <ThemedText variant={useTheme().isWatch ? 'title' : 'figure'} isCentred>
        {snapshot.status === 'paused' ? t('session.paused') : phase}
      </ThemedText>
      {snapshot.hasHaptics ? (
        <ThemedText variant="caption" tone="ink" isCentred>
          {t('units.partOf', { part: (step?.cycle ?? 0) + 1, whole: session.cycles })}
        </ThemedText>
      ) : (
        <Warning text={t('session.noHaptics')} />
      )}
    </>
  );
};

const Session = ({ live }: { live: LiveSession }): ReactNode => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { player, lifecycle, device } = useRuntime().services;
  const isOnScreen = useIsOnScreen(lifecycle);
  const [wasTouched, setWasTouched] = useState(false);
  const { status, pauseReason } = live.snapshot;
  const isPaused = status === 'paused';
  const isDark = isInTheDark(live);
  const Button = device === 'watch' ? RoundButton : PillButton;

  const pause = (): void => player.pause('user');
  const resume = (): void => {
    setWasTouched(false);
    player.resume();
  };
  useBackButton(pause);
  // A phone that locks itself may stop tapping. A watch goes on, and is left to sleep when dark.
  useScreenAwake(!isPaused && (device === 'phone' || !isDark));

  if (isDark && !isPaused && !wasTouched) {
    return <Darkness label={t('session.showControls')} onPress={() => setWasTouched(true)} />;
  }

  const stage = (): ReactNode => {
    const words = <Words live={live} />;
    const why = pauseReason && pauseReason !== 'user' && t(`session.pausedBy.${pauseReason}`);
    if (why || (isDark && isPaused)) {
      return (
        <ScrollView contentContainerStyle={styles.notes}>
          {words}
          {why && <Warning text={why} />}
        </ScrollView>
      );
    }
    if (isDark) {
      return (
        <Touchable
          label={t('session.hideControls')}
          onPress={() => setWasTouched(false)}
          style={styles.notes}
        >
          {words}
        </Touchable>
      );
    }
    return isOnScreen && <Ring live={live}>{words}</Ring>;
  };

  return (
    <View style={styles.screen}>
      <View style={styles.stage}>{stage()}</View>
      <View style={styles.controls}>
        <Button glyph="square" label={t('session.end')} onPress={player.end} />
        <Button
          look={isPaused ? 'primary' : 'quiet'}
          glyph={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'session.resume' : 'session.pause')}
          onPress={isPaused ? resume : pause}
        />
      </View>
    </View>
  );
};

export const SessionScreen = (): ReactNode => {
  const live = useRunner((state) => state.live);
  return live && <Session live={live} />;
};
