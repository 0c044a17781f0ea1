import type { TapStrength } from '../settings/settings';
import { STRENGTH_SCALE } from '../timeline/compileTimeline';
import type { Cue, CueKind } from '../timeline/timeline';

export const LESSON_TOPICS = ['inhale', 'tick', 'inhale2', 'hold', 'exhale', 'finish'] as const;
export type LessonTopic = (typeof LESSON_TOPICS)[number];

export const LESSON_TOPIC_MS = 5000;
export const LESSON_MS = LESSON_TOPICS.length * LESSON_TOPIC_MS;

const MAX_LATE_MS = 1000;

// Each tap is played twice. Ticks are taught as they are met: after the tap that starts a breath.
const beatsOf = (topic: LessonTopic): [CueKind, number][] =>
  topic === 'tick'
    ? [0, 1000, 2000, 3000].map((offsetMs) => [offsetMs === 0 ? 'inhale' : 'tick', offsetMs])
    : [0, LESSON_TOPIC_MS / 2].map((offsetMs) => [topic, offsetMs]);

export const lessonCues = (strength: TapStrength): Cue[] =>
  LESSON_TOPICS.flatMap((topic, index) =>
    beatsOf(topic).map(([kind, offsetMs]): Cue => {
      const atMs = index * LESSON_TOPIC_MS + offsetMs;
      const strengthPercent = 100 * STRENGTH_SCALE[strength];
      return { kind, atMs, staleAtMs: atMs + MAX_LATE_MS, strengthPercent };
    }),
  );

export const lessonTopicAt = (activeMs: number): LessonTopic | null =>
  LESSON_TOPICS[Math.floor(activeMs / LESSON_TOPIC_MS)] ?? null;
