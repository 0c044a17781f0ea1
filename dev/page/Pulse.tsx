import { useEffect, useRef, type ReactNode } from 'react';

import type { DeviceKind } from '@src/core/session/session';
import type { CueKind } from '@src/core/timeline/timeline';

import type { Rig } from '../rig';

const GLOWS: Record<CueKind, { duration: number; iterations: number }> = {
  inhale: { duration: 500, iterations: 1 },
  inhale2: { duration: 250, iterations: 1 },
  hold: { duration: 240, iterations: 2 },
  holdEmpty: { duration: 240, iterations: 2 },
  exhale: { duration: 950, iterations: 1 },
  tick: { duration: 200, iterations: 1 },
  finish: { duration: 200, iterations: 4 },
};

/** Lights a device's frame at each of its taps. */
export const Pulse = ({ rig, device }: { rig: Rig; device: DeviceKind }): ReactNode => {
  const glow = useRef<HTMLDivElement>(null);
  useEffect(
    () =>
      rig.signs.subscribe(({ taps }, before) => {
        const tap = taps.at(-1);
        if (taps === before.taps || tap?.device !== device) return;
        const opacity = (tap.cue.kind === 'tick' ? 0.4 : 1.3) * (tap.cue.strengthPercent / 100);
        glow.current?.animate({ opacity: [opacity, 0] }, GLOWS[tap.cue.kind]);
      }),
    [device, rig],
  );
  return <div ref={glow} className="pulse" />;
};
