import { createEmitter } from '../events/emitter';
import type { Clock } from '../ports/clock';
import type {
  CuePlayer,
  Haptics,
  PlayerReport,
  PlayerRun,
  PlayerSnapshot,
} from '../ports/cuePlayer';
import { advance, AT_START, type ProgressEvent } from '../session/progress';
import { hasEnded } from '../session/session';
import { extendStretches } from '../session/stretches';
import type { Cue } from '../timeline/timeline';
import { takeDueCue } from './dueCue';

interface Playing {
  run: PlayerRun;
  anchorMs: number;
  nextIndex: number;
  state: PlayerSnapshot;
  cancelTimer?: () => void;
}

interface TimerPlayerOptions {
  clock: Clock;
  haptics: Haptics;
  playsInBackground: boolean;
}

const WAIT: ProgressEvent = { type: 'wait' };

/** Sleeps to each cue's deadline, measured from one anchor, so lateness never adds up. */
export const createTimerPlayer = ({
  clock,
  haptics,
  playsInBackground,
}: TimerPlayerOptions): CuePlayer => {
  const reports = createEmitter<PlayerReport>();
  let current: Playing | null = null;

  const stateAfter = ({ run, anchorMs, state }: Playing, event: ProgressEvent): PlayerSnapshot => {
    const progress = advance(state, event, Math.round(clock.monotonicMs() - anchorMs), run);
    const wasRunning = state.status === 'running';
    const stretches = extendStretches(state.stretches, wasRunning, progress, clock.now().getTime());
    return { ...state, ...progress, stretches };
  };

  const tap = (playing: Playing, cue: Cue): void => {
    const note = (hasHaptics: boolean): void => {
      if (playing !== current || playing.state.hasHaptics === hasHaptics) return;
      playing.state = { ...playing.state, hasHaptics };
      reports.emit({ snapshot: playing.state, cue: null });
    };
    haptics.play(cue).then(
      () => note(true),
      () => note(false),
    );
  };

  const sleep = (playing: Playing): void => {
    const { run, anchorMs, nextIndex, state } = playing;
    const nextActiveMs = run.cues[nextIndex]?.atMs ?? run.totalMs;
    const cueDueMs = state.elapsedMs + nextActiveMs - state.activeMs;
    const dueMs = state.status === 'running' ? Math.min(cueDueMs, run.capMs) : run.capMs;
    const delayMs = Math.ceil(anchorMs + dueMs - clock.monotonicMs());
    playing.cancelTimer = clock.setTimer(() => handle(WAIT), Math.max(0, delayMs));
  };

  const handle = (event: ProgressEvent): void => {
    const playing = current;
    if (!playing || hasEnded(playing.state.status)) return;
    playing.cancelTimer?.();
    const statusBefore = playing.state.status;
    playing.state = stateAfter(playing, event);
    const { status, activeMs } = playing.state;

    let cue: Cue | null = null;
    if (status === 'running' || status === 'completed') {
      const due = takeDueCue(playing.run.cues, playing.nextIndex, activeMs);
      playing.nextIndex = due.nextIndex;
      cue = due.cue;
    }
    if (cue) tap(playing, cue);
    if (!hasEnded(status)) sleep(playing);

    const news = cue && cue.kind !== 'tick' ? cue.kind : null;
    if (news || status !== statusBefore) reports.emit({ snapshot: playing.state, cue: news });
  };

  return {
    playsInBackground,
    start: (run) => {
      current?.cancelTimer?.();
      const stretches = extendStretches([], false, AT_START, clock.now().getTime());
      current = {
        run,
        anchorMs: clock.monotonicMs(),
        nextIndex: 0,
        state: { ...AT_START, runId: run.id, stretches, hasHaptics: true },
      };
      sleep(current);
      reports.emit({ snapshot: current.state, cue: null });
      return Promise.resolve();
    },
    pause: (reason) => handle({ type: 'pause', reason }),
    resume: () => handle({ type: 'resume' }),
    end: () => handle({ type: 'end' }),
    snapshot: () => current && stateAfter(current, WAIT),
    subscribe: reports.subscribe,
    release: (runId) => {
      if (current?.run.id === runId && hasEnded(current.state.status)) current = null;
    },
  };
};
