import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhonePage } from '@src/components/layout/PhonePage';
import { Loaded } from '@src/components/ui/Loaded';
import { insightsOf, weeklyMinutes } from '@src/core/insights/insights';
import { ladderOf } from '@src/core/ladder/ladder';
import { useTotals } from '@src/data/sessions';
import { useToday } from '@src/state/usePresence';

import { LadderPath } from './components/LadderPath';
import { CalmRanking, HeartRanking } from './components/Rankings';
import { Standing } from './components/Standing';
import { WeeklyBars } from './components/WeeklyBars';

export const InsightsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const today = useToday();
  const stored = useTotals();
  return (
    <PhonePage title={t('insights.title')}>
      <Loaded query={stored}>
        {(totals) => {
          const insights = insightsOf(totals);
          return (
            <>
              <Standing insights={insights} totals={totals} />
              {insights.isUnlocked && <HeartRanking insights={insights} />}
              <CalmRanking insights={insights} />
              <WeeklyBars weeks={weeklyMinutes(totals, today)} />
              <LadderPath ladder={ladderOf(totals.ladderDays)} />
            </>
          );
        }}
      </Loaded>
    </PhonePage>
  );
};
