import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@src/components/layout/Card';
import { PhonePage } from '@src/components/layout/PhonePage';
import { ThemedText } from '@src/components/ui/ThemedText';

export const PrivacyScreen = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <PhonePage title={t('privacy.title')}>
      {Object.values(t('privacy.topics', { returnObjects: true })).map(({ title, body }) => (
        <Card key={title} title={title}>
          <ThemedText>{body}</ThemedText>
        </Card>
      ))}
    </PhonePage>
  );
};
