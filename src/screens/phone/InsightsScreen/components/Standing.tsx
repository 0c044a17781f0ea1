import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@src/components/layout/Card';
import { ProgressBar } from '@src/components/ui/ProgressBar';
import { ThemedText } from '@src/components/ui/ThemedText';
import { INSIGHT_RULES, type Insights } from '@src/core/insights/insights';
import type { HistoryTotals } from '@src/core/insights/totals';
import { useFormats } from '@src/i18n/LanguageScope';

interface StandingProps {
  insights: Insights;
  totals: HistoryTotals;
}

/** What can truthfully be said so far, and which sessions were left out of it. */
export const Standing = ({ insights, totals }: StandingProps): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { isUnlocked, qualifyingCount, winner } = insights;
  const needed = INSIGHT_RULES.minSessions;

  const words = (): [headline: string, hint: string] => {
    if (!isUnlocked) {
      return [t('insights.logged', { logged: qualifyingCount, needed }), t('insights.loggedHint')];
    }
    if (!winner) return [t('insights.tooEarly'), t('insights.tooEarlyHint')];
    return [
      t('insights.winner', { name: formats.practisedName(winner) }),
      t('insights.winnerHint'),
    ];
  };
  const [headline, hint] = words();

  return (
    <Card>
      <ThemedText variant="title" tone="accent">
        {headline}
      </ThemedText>
      {winner?.customPattern && (
        <ThemedText>{formats.timings(winner.customPattern.phases)}</ThemedText>
      )}
      {!isUnlocked && <ProgressBar label={headline} fraction={qualifyingCount / needed} />}
      <ThemedText>{hint}</ThemedText>
      {totals.endedEarlyCount > 0 && (
        <ThemedText variant="caption">
          {t('insights.endedEarly', { count: totals.endedEarlyCount })}
        </ThemedText>
      )}
      {totals.withoutHeartCount > 0 && (
        <ThemedText variant="caption">
          {t('insights.withoutHeart', { count: totals.withoutHeartCount })}
        </ThemedText>
      )}
    </Card>
  );
};
