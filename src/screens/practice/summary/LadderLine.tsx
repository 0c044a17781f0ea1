import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemedText } from '@src/components/ui/ThemedText';
import { LADDER_RULES, ladderOf } from '@src/core/ladder/ladder';
import { useTotals } from '@src/data/sessions';

/** Where the user stands on this pattern, if it is a step of the exhale ladder. */
export const LadderLine = ({ patternId }: { patternId: string }): ReactNode => {
  const { t } = useTranslation();
  const { data: totals } = useTotals();
  const step = totals && ladderOf(totals.ladderDays).steps.find(({ id }) => id === patternId);
  if (!step) return null;
  const facts = {
    name: t(`patterns.${step.id}.name`),
    days: step.days,
    needed: LADDER_RULES.daysToEarn,
  };
  return (
    <ThemedText tone="accent" isCentred>
      {t(step.isEarned ? 'summary.ladderEarned' : 'summary.ladderProgress', facts)}
    </ThemedText>
  );
};
