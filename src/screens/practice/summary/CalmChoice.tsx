import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '@src/components/ui/Choices';
import { ThemedText } from '@src/components/ui/ThemedText';
import { CALM_RATINGS, type CalmRating } from '@src/core/session/session';

interface CalmChoiceProps {
  title: string;
  rating: CalmRating | null;
  onRate: (rating: CalmRating | null) => void;
}

/** Optional: pressing the chosen number again takes the answer back. */
export const CalmChoice = ({ title, rating, onRate }: CalmChoiceProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <>
      <ThemedText variant="heading" isCentred>
        {title}
      </ThemedText>
      <Choices
        label={title}
        options={CALM_RATINGS}
        labelOf={String}
        value={rating}
        onChange={(chosen) => onRate(chosen === rating ? null : chosen)}
      />
      <ThemedText variant="caption" isCentred>
        {t('summary.calmScale')}
      </ThemedText>
    </>
  );
};
