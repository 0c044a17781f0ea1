import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WatchPage } from '@src/components/layout/WatchPage';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';

import { TapShape } from '../../practice/lesson/TapShape';
import { useLesson } from '../../practice/lesson/useLesson';

export const LessonScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { topic, hasHaptics, button } = useLesson();

  if (topic) {
    return (
      <WatchPage key="playing" title={t(`lesson.topics.${topic}.feel`)}>
        <TapShape topic={topic} />
        <ThemedText variant="heading" tone="accent" aria-live="polite" isCentred>
          {t(`lesson.topics.${topic}.meaning`)}
        </ThemedText>
        {!hasHaptics && <Notice isProblem text={t('session.noHaptics')} />}
        <PillButton look="bare" {...button} />
      </WatchPage>
    );
  }
  return (
    <WatchPage title={t('lesson.title')} hasBack>
      <ThemedText variant="caption" tone="ink" isCentred>
        {t('lesson.safety')}
      </ThemedText>
      <PillButton look="primary" {...button} />
      <ThemedText variant="caption" isCentred>
        {t('lesson.intro')}
      </ThemedText>
    </WatchPage>
  );
};
