import { BEDTIME_END } from '@src/core/bedtime/bedtime';
import { STAGE_FROM_MINUTES } from '@src/core/garden/garden';
import { FIGURE_MAX_AGE_HOURS } from '@src/core/health/figures';
import { HEALTH_TIMEOUT_MS } from '@src/core/health/healthReader';
import { HEART_RULES } from '@src/core/heart/heartSummary';
import { LADDER_RULES, LADDER_STEPS } from '@src/core/ladder/ladder';
import { BUILT_IN_PATTERNS } from '@src/core/patterns/builtInPatterns';
import { DRIFT_OFF, DRIFT_OFF_RAMP } from '@src/core/patterns/driftOff';
import { PATTERN_LIMITS, PHASE_KINDS, type Pattern } from '@src/core/patterns/pattern';
import { PAUSE_REASONS } from '@src/core/session/progress';
import { CALM_RATINGS, HEART_STATES, SESSION_RULES } from '@src/core/session/session';
import { CLOCK_JUMP_MS } from '@src/core/session/stretches';
import {
  DEFAULT_SETTINGS,
  GUIDANCE_LEVELS,
  TAP_STRENGTHS,
  THEME_CHOICES,
} from '@src/core/settings/settings';
import {
  DAY_PART_STARTS,
  SUGGESTION_SCORES,
  SUGGESTION_THRESHOLDS,
} from '@src/core/suggestion/suggestion';
import { DAYS_PER_SHARD, PATTERNS_SHARD, SETTINGS_SHARD } from '@src/core/sync/change';
import { VERSION_LIMITS } from '@src/core/sync/merge';
import { SYNC_RULES } from '@src/core/sync/message';
import { STRENGTH_SCALE, TICK_RULES } from '@src/core/timeline/compileTimeline';
import { CUE_KINDS } from '@src/core/timeline/timeline';

import {
  block,
  constants,
  enumeration,
  lookup,
  swiftFile,
  type GeneratedFile,
} from './swiftSource';

const FOLDER = 'targets/watch/Core/Generated';

const kinds = (): string[] => [
  enumeration('PhaseKind', PHASE_KINDS),
  enumeration('CueKind', CUE_KINDS),
  enumeration('PauseReason', PAUSE_REASONS),
  enumeration('HeartState', HEART_STATES),
  enumeration('Guidance', GUIDANCE_LEVELS),
  enumeration('TapStrength', TAP_STRENGTHS),
  enumeration('ThemeChoice', THEME_CHOICES),
  enumeration('SettingField', Object.keys(DEFAULT_SETTINGS)),
  enumeration('LadderStep', LADDER_STEPS),
  enumeration('DayPart', Object.keys(DAY_PART_STARTS)),
  lookup('PhaseKind', 'cue: CueKind', PHASE_KINDS, (kind) => `.${kind}`),
  lookup('LadderStep', 'pattern: Pattern', LADDER_STEPS, (step) => `.${step}`),
  lookup('TapStrength', 'scale: Double', TAP_STRENGTHS, (strength) => STRENGTH_SCALE[strength]),
];

const pattern = ({ id, name, phases, defaultCycles }: Pattern): string[] => [
  `static let ${id} = Pattern(`,
  `  id: "${id}", name: "${name}",`,
  '  phases: [',
  ...phases.map(({ kind, seconds }) => `    Phase(kind: .${kind}, seconds: ${seconds}),`),
  '  ],',
  `  defaultCycles: ${defaultCycles}, builtIn: true)`,
];

const patterns = (): string[] => [
  block('extension Pattern', [
    ...[...BUILT_IN_PATTERNS, DRIFT_OFF].flatMap(pattern),
    `static let builtIns = [${BUILT_IN_PATTERNS.map(({ id }) => id).join(', ')}]`,
  ]),
  block(
    'enum DriftOffRamp',
    Object.entries(DRIFT_OFF_RAMP).map(
      ([name, { from, to }]) => `static let ${name}: (from: Double, to: Double) = (${from}, ${to})`,
    ),
  ),
];

const rules = (): string[] => [
  constants('PatternLimits', PATTERN_LIMITS),
  constants('SessionRules', {
    ...SESSION_RULES,
    clockJumpMs: CLOCK_JUMP_MS,
    calmRatings: CALM_RATINGS,
  }),
  constants('TickRules', TICK_RULES),
  constants('HeartRules', HEART_RULES),
  constants('HealthRules', {
    timeoutMs: HEALTH_TIMEOUT_MS,
    hrvMaxAgeHours: FIGURE_MAX_AGE_HOURS.hrv,
    hrvMedianMaxAgeHours: FIGURE_MAX_AGE_HOURS.hrvMedian,
  }),
  constants('BedtimeRules', { end: BEDTIME_END }),
  constants('GardenRules', { stageFromMinutes: STAGE_FROM_MINUTES }),
  constants('LadderRules', LADDER_RULES),
  constants('SuggestionScores', SUGGESTION_SCORES),
  constants('SuggestionThresholds', SUGGESTION_THRESHOLDS),
  constants('DayPartStarts', DAY_PART_STARTS),
  constants('SyncRules', {
    ...SYNC_RULES,
    maxSentAtMs: VERSION_LIMITS.sentAt,
    daysPerShard: DAYS_PER_SHARD,
    patternsShard: PATTERNS_SHARD,
    settingsShard: SETTINGS_SHARD,
  }),
  block('struct UserSettings: Codable, Equatable', [
    `var bedtimeOn = ${String(DEFAULT_SETTINGS.bedtimeOn)}`,
    `var bedtimeStart = "${DEFAULT_SETTINGS.bedtimeStart}"`,
    `var guidance = Guidance.${DEFAULT_SETTINGS.guidance}`,
    `var tapStrength = TapStrength.${DEFAULT_SETTINGS.tapStrength}`,
    `var wasLessonOffered = ${String(DEFAULT_SETTINGS.wasLessonOffered)}`,
  ]),
];

export const ruleFiles = (): GeneratedFile[] => [
  swiftFile(`${FOLDER}/Kinds.swift`, kinds()),
  swiftFile(`${FOLDER}/BuiltInPatterns.swift`, patterns()),
  swiftFile(`${FOLDER}/RuleValues.swift`, rules()),
];
