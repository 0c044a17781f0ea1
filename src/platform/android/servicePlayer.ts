import { HEART_RULES } from '@src/core/heart/heartSummary';
import type { CuePlayer, PlayerRun } from '@src/core/ports/cuePlayer';

import type {
  AndroidModules,
  NotificationTexts,
  ServiceRun,
} from '../../../modules/lulltap-android';
import { accessOf } from './permissionAccess';
import { unsubscriberOf } from './unsubscriber';
import { waveformOf } from './waveforms';

const POST_NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';
const CUE_IS_NEWS_MS = 500;

/** All that the service needs to play a run to its end with no help from JavaScript. */
export const serviceRunOf = (run: PlayerRun, hasAmplitudeControl: boolean): ServiceRun => ({
  id: run.id,
  totalMs: run.totalMs,
  capMs: run.capMs,
  readingEveryMs: HEART_RULES.sampleEverySeconds * 1000,
  cues: run.cues.map((cue) => ({
    atMs: cue.atMs,
    staleAtMs: cue.staleAtMs,
    waveform: waveformOf(cue, hasAmplitudeControl),
    reportAs: cue.kind === 'tick' ? null : cue.kind,
  })),
});

/** Plays in a foreground service, since Android stops JavaScript's timers when the screen goes off. */
export const createServicePlayer = (
  { player, permissions }: Pick<AndroidModules, 'player' | 'permissions'>,
  texts: () => NotificationTexts,
): CuePlayer => {
  const askOnceToNotify = async (): Promise<void> => {
    const access = accessOf(await permissions.check(POST_NOTIFICATIONS));
    if (access === 'notAsked') await permissions.request(POST_NOTIFICATIONS);
  };

  return {
    playsInBackground: true,
    start: async (run) => {
      // The notification carries Pause and End. The taps need no permission, so any answer will do.
      await askOnceToNotify();
      await player.start(serviceRunOf(run, player.hasAmplitudeControl()), texts());
    },
    pause: (reason) => player.pause(reason),
    resume: () => player.resume(),
    end: () => player.end(),
    snapshot: () => player.snapshot(),
    subscribe: (listener) =>
      unsubscriberOf(
        // Reports queue up while JavaScript is busy or frozen, and may outlive their run.
        player.addListener('onReport', ({ snapshot, cue }) => {
          const now = player.snapshot();
          if (now?.runId !== snapshot.runId) return;
          const isOldNews = now.elapsedMs - snapshot.elapsedMs > CUE_IS_NEWS_MS;
          listener({ snapshot, cue: isOldNews ? null : cue });
        }),
      ),
    release: (runId) => player.releaseRun(runId),
  };
};
