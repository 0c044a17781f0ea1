import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row } from '@src/components/layout/Card';
import { PhonePage } from '@src/components/layout/PhonePage';
import { Titled } from '@src/components/layout/Titled';
import { Glyph } from '@src/components/ui/Glyph';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { LESSON_TOPICS } from '@src/core/lesson/lesson';

import { TapShape } from '../../practice/lesson/TapShape';
import { useLesson } from '../../practice/lesson/useLesson';

export const LessonScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { topic: playing, hasHaptics, button } = useLesson();
  const topics = t('lesson.topics', { returnObjects: true });
  return (
    <PhonePage
      title={t('lesson.title')}
      footer={
        <>
          {!hasHaptics && <Notice isProblem text={t('session.noHaptics')} />}
          {playing && <Notice text={`${topics[playing].feel}: ${topics[playing].meaning}`} />}
          <PillButton look="primary" {...button} />
        </>
      }
    >
      <Card>
        <Titled title={t('lesson.intro')} />
        <ThemedText tone="inkSoft">{t('lesson.safety')}</ThemedText>
      </Card>
      <Card>
        {LESSON_TOPICS.map((topic) => (
          <Row key={topic}>
            <TapShape topic={topic} />
            <Titled title={topics[topic].meaning} caption={topics[topic].feel} />
            {topic === playing && <Glyph name="radio" tone="accent" />}
          </Row>
        ))}
      </Card>
    </PhonePage>
  );
};
