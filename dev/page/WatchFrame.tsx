import type { ReactNode } from 'react';

import { WatchRoot } from '../../app/WatchRoot';
import { useConditions, WATCH_FACES } from '../conditions';
import type { Rig } from '../rig';
import { Pulse } from './Pulse';

export const WatchFrame = ({ rig }: { rig: Rig }): ReactNode => {
  const face = WATCH_FACES[useConditions((now) => now.watchFace)];
  const isWristRaised = useConditions((now) => now.isWristRaised);
  return (
    <section aria-label="Watch" className="watch" data-round={face.isRound}>
      <div className="case">
        <Pulse rig={rig} device="watch" />
        <div
          className="screen"
          data-lit={isWristRaised}
          style={{ width: face.width, height: face.height }}
        >
          <WatchRoot services={rig.watch} face={face} />
        </div>
      </div>
    </section>
  );
};
