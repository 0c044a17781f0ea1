import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { GlyphName } from '@src/components/ui/Glyph';
import type { ControlProps } from '@src/components/ui/Touchable';
import { LESSON_MS, lessonCues, lessonTopicAt, type LessonTopic } from '@src/core/lesson/lesson';
import { useWrite } from '@src/data/store';
import { useRehearsal } from '@src/state/useRehearsal';
import { useSettings } from '@src/state/useRuntime';
import { useScreenAwake } from '@src/state/useScreenAwake';

interface Lesson {
  /** Null unless it is playing. */
  topic: LessonTopic | null;
  hasHaptics: boolean;
  button: ControlProps & { glyph: GlyphName };
}

export const useLesson = (): Lesson => {
  const { t } = useTranslation();
  const { tapStrength, wasLessonOffered } = useSettings();
  const { snapshot, play, stop } = useRehearsal();
  const { mutate } = useWrite();
  useScreenAwake(snapshot !== null);

  useEffect(() => {
    if (!wasLessonOffered) mutate((db) => db.settings.update({ wasLessonOffered: true }));
  }, [mutate, wasLessonOffered]);

  const start = (): void => play({ cues: lessonCues(tapStrength), totalMs: LESSON_MS });
  return {
    topic: snapshot && lessonTopicAt(snapshot.activeMs),
    hasHaptics: snapshot?.hasHaptics ?? true,
    button: snapshot
      ? { glyph: 'square', label: t('lesson.stop'), onPress: stop }
      : { glyph: 'play', label: t('lesson.play'), onPress: start },
  };
};
