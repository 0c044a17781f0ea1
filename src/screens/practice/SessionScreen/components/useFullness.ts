import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

import { breathLevels } from '@src/core/patterns/breathLevels';
import { stepAt } from '@src/core/timeline/timeline';
import type { LiveSession } from '@src/state/sessionRunner';
import { useRuntime } from '@src/state/useRuntime';

const ease = (share: number): number => (1 - Math.cos(Math.PI * share)) / 2;

/** How full the lungs are, from 0 to 1. It is set from the player at each phase, and never leads it. */
export const useFullness = ({ session, timeline, snapshot }: LiveSession): Animated.Value => {
  const { player } = useRuntime().services;
  const [fullness] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const { activeMs, status } = player.snapshot() ?? snapshot;
    const step = stepAt(timeline, activeMs);
    if (!step) return;

    const { phases } = session.pattern;
    const [from = 0, to = 0] = breathLevels(phases).slice(
      timeline.steps.indexOf(step) % phases.length,
    );
    const done = (activeMs - step.startMs) / (step.endMs - step.startMs);
    fullness.setValue(from + (to - from) * ease(done));
    if (status !== 'running' || from === to) return;

    const rest = Animated.timing(fullness, {
      toValue: to,
      duration: step.endMs - activeMs,
      easing: (share) => (ease(done + share * (1 - done)) - ease(done)) / (1 - ease(done)),
      useNativeDriver: true,
    });
    rest.start();
    return () => rest.stop();
  }, [fullness, player, session, snapshot, timeline]);

  return fullness;
};

export const useReduceMotion = (): boolean => {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  }, []);
  return isReduced;
};
