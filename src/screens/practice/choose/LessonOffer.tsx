import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@src/components/layout/Card';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useWrite } from '@src/data/store';
import { useSettings } from '@src/state/useRuntime';

/** Shown until the lesson has been opened or waved away, on either device. */
export const LessonOffer = ({ onOpen }: { onOpen: () => void }): ReactNode => {
  const { t } = useTranslation();
  const write = useWrite();
  if (useSettings().wasLessonOffered) return null;
  return (
    <Card>
      <ThemedText tone="inkSoft" isCentred>
        {t('lesson.offer')}
      </ThemedText>
      <PillButton label={t('lesson.title')} onPress={onOpen} />
      <PillButton
        look="bare"
        label={t('lesson.notNow')}
        onPress={() => write.mutate((db) => db.settings.update({ wasLessonOffered: true }))}
      />
      {write.isError && <Notice isProblem text={t('common.changeFailed')} />}
    </Card>
  );
};
