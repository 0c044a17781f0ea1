import {
  fillFigures,
  freshFigures,
  NO_FIGURES,
  type HealthFigures,
} from '@src/core/health/figures';
import { NO_TOTALS } from '@src/core/insights/totals';
import { ladderOf } from '@src/core/ladder/ladder';
import { BUILT_IN } from '@src/core/patterns/builtInPatterns';
import type { SessionPlan } from '@src/core/session/closeSession';
import { planSession } from '@src/core/session/planSession';
import { suggestPattern } from '@src/core/suggestion/suggestion';

import type { Runtime } from './runtime';

/** This device's figures, filled in from the phone's. With access denied there are none. */
export const readFigures = async ({ health, db, services }: Runtime): Promise<HealthFigures> => {
  const [own, report] = await Promise.all([
    health.figures(),
    db.sync.peerFigures().catch(() => null),
  ]);
  return own ? fillFigures(own, freshFigures(report, services.clock.now())) : NO_FIGURES;
};

export const planSuggested = async (runtime: Runtime): Promise<SessionPlan> => {
  const [figures, { ladderDays }] = await Promise.all([
    readFigures(runtime),
    runtime.db.sessions.totals().catch(() => NO_TOTALS),
  ]);
  const now = runtime.services.clock.now();
  const context = { ...figures, hour: now.getHours() };
  const { patternId } = suggestPattern(context, ladderOf(ladderDays).current);
  return planSession(BUILT_IN[patternId], runtime.settings.getState(), now);
};
