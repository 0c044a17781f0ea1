import { useEffect, useRef, type ReactNode } from 'react';

import type { Rig } from '../rig';

/** Lines are appended outside React, so that the page itself renders nothing for a tick. */
export const TapLog = ({ rig }: { rig: Rig }): ReactNode => {
  const log = useRef<HTMLDivElement>(null);
  useEffect(
    () =>
      rig.signs.subscribe(({ taps }, before) => {
        if (taps === before.taps) return;
        const tap = taps.at(-1);
        if (!tap) {
          log.current?.replaceChildren();
          return;
        }
        const line = document.createElement('div');
        line.textContent = `${tap.seconds.toFixed(3)} ${tap.cue.kind}`;
        Object.assign(line.dataset, { kind: tap.cue.kind, strength: tap.cue.strengthPercent });
        log.current?.append(line, '\n');
      }),
    [rig],
  );
  return (
    <div className="taps" tabIndex={0}>
      <div ref={log} role="log" aria-label="Taps" aria-live="off" />
    </div>
  );
};
