import { useEffect, useEffectEvent } from 'react';

import { useWatchBody } from '@src/components/layout/WatchPage';
import { PATTERN_LIMITS } from '@src/core/patterns/pattern';

/** About one click of a bezel. */
const DP_PER_CYCLE = 48;

export const useCrownCycles = (
  isOn: boolean,
  cycles: number,
  onChange: (cycles: number) => void,
): void => {
  const { rotary } = useWatchBody();
  const step = useEffectEvent((by: number) => {
    onChange(Math.max(PATTERN_LIMITS.minCycles, Math.min(PATTERN_LIMITS.maxCycles, cycles + by)));
  });

  useEffect(() => {
    if (!isOn) return;
    let turnedDp = 0;
    return rotary.subscribe((deltaDp) => {
      turnedDp += deltaDp;
      if (Math.abs(turnedDp) < DP_PER_CYCLE) return;
      step(Math.sign(turnedDp));
      turnedDp = 0;
    });
  }, [isOn, rotary]);
};
