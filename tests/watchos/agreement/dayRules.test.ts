import fc from 'fast-check';

import { gardenOf } from '@src/core/garden/garden';
import { fillFigures, freshFigures, NO_FIGURES } from '@src/core/health/figures';
import { addToLadder, LADDER_STEPS, ladderOf, NO_LADDER_DAYS } from '@src/core/ladder/ladder';
import { BUILT_IN } from '@src/core/patterns/builtInPatterns';
import { planSession } from '@src/core/session/planSession';
import {
  DAY_PART_STARTS,
  SUGGESTION_SCORES,
  suggestPattern,
} from '@src/core/suggestion/suggestion';
import { sessionAddress } from '@src/core/sync/change';
import { dayKeyOf } from '@src/core/time/days';

import { HOUR_MS, START_MS } from '../../helpers/db/records';
import * as any from './inputs';
import { agree } from './vectors';

agree('the local day, bedtime and the plan that they suggest', {
  call: 'day',
  count: 800,
  input: fc.record({ now: any.moment, settings: any.settings }),
  answer: ({ now, settings }) => {
    const date = any.localDate(now);
    const day = dayKeyOf(date);
    const { shard } = sessionAddress({ id: 's', localDate: day });
    const { patternId } = suggestPattern({ ...NO_FIGURES, hour: date.getHours() }, 'calm46');
    // An Apple Watch has one strength of tap.
    const plan = planSession(BUILT_IN[patternId], { ...settings, tapStrength: 'strong' }, date);
    return { day, shard, plan };
  },
  reaches: ['"bedtimeMode":true', '"bedtimeMode":false', '2028-02-29'],
});

agree("which of the phone's figures are still true", {
  call: 'figures',
  count: 400,
  input: fc
    .tuple(any.moment, any.figures, any.figures, any.nearStep(6 * HOUR_MS, -2, 13))
    .map(([now, own, peer, ageMs]) => ({
      now,
      own,
      report: { ...peer, readAtMs: now.atMs - ageMs },
    })),
  answer: ({ now, own, report }) => {
    const fresh = freshFigures(report, any.localDate(now));
    return [fresh, fillFigures(own, fresh)];
  },
  reaches: ['[{"hrvMs":40', '[{"hrvMs":null'],
});

agree('the suggestion', {
  call: 'suggestion',
  count: 800,
  input: fc.record({
    hour: any.between(0, 23),
    figures: any.figures,
    calmStep: any.oneOf(LADDER_STEPS),
  }),
  answer: ({ hour, figures, calmStep }) => suggestPattern({ ...figures, hour }, calmStep),
  reaches: [...Object.keys({ ...SUGGESTION_SCORES, ...DAY_PART_STARTS }), 'steady', 'unwind'],
});

agree('the garden', {
  call: 'garden',
  count: 200,
  input: any.moment.chain((now) =>
    any.sessionsAround(now.atMs, 40).map((sessions) => ({ now, sessions })),
  ),
  answer: ({ sessions, now }) => gardenOf(sessions, dayKeyOf(any.localDate(now))),
  reaches: [0, 1, 2, 3, 4].map((stage) => `"stage":${stage}`),
});

agree('the exhale ladder', {
  call: 'ladder',
  count: 100,
  input: fc.record({ sessions: any.sessionsAround(START_MS, 80) }),
  answer: ({ sessions }) => ladderOf(addToLadder(NO_LADDER_DAYS, sessions)),
  reaches: [...LADDER_STEPS.map((step) => `"current":"${step}"`), '"isEarned":true}]'],
});
