import { PATTERN_LIMITS, type Pattern, type Phase, type PhaseKind } from './pattern';

export interface DraftPhase {
  /** Tells rows apart while they are added and removed. */
  key: number;
  kind: PhaseKind;
  /** As typed. */
  seconds: string;
}

/** A pattern as it stands in the editor, kept apart from the saved one. */
export interface PatternDraft {
  name: string;
  phases: DraftPhase[];
  defaultCycles: number;
}

export interface DraftCheck {
  name: 'blank' | 'tooLong' | null;
  /** One entry for each phase. */
  seconds: ('blank' | 'notANumber' | 'outOfRange' | null)[];
  shape: 'phaseCount' | 'needsBothWays' | null;
  /** Null until the phases can be played. */
  phases: Phase[] | null;
}

// Three decimals are refused, since "1,000" could mean one second or a thousand.
const DECIMAL = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;

const secondsIn = (text: string): number => Number(text.trim().replace(',', '.'));

const checkSeconds = (text: string): DraftCheck['seconds'][number] => {
  if (text.trim() === '') return 'blank';
  if (!DECIMAL.test(text.trim())) return 'notANumber';
  const seconds = secondsIn(text);
  const { minPhaseSeconds, maxPhaseSeconds } = PATTERN_LIMITS;
  return seconds < minPhaseSeconds || seconds > maxPhaseSeconds ? 'outOfRange' : null;
};

const checkName = (name: string): DraftCheck['name'] => {
  if (name === '') return 'blank';
  return name.length > PATTERN_LIMITS.maxNameLength ? 'tooLong' : null;
};

const checkShape = (phases: DraftPhase[]): DraftCheck['shape'] => {
  const { minPhases, maxPhases } = PATTERN_LIMITS;
  if (phases.length < minPhases || phases.length > maxPhases) return 'phaseCount';
  const kinds = phases.map(({ kind }) => kind);
  return kinds.includes('inhale') && kinds.includes('exhale') ? null : 'needsBothWays';
};

export const checkDraft = (draft: PatternDraft): DraftCheck => {
  const seconds = draft.phases.map((phase) => checkSeconds(phase.seconds));
  const shape = checkShape(draft.phases);
  const isPlayable = shape === null && seconds.every((fault) => fault === null);
  const phases = draft.phases.map(({ kind, seconds: text }) => ({
    kind,
    seconds: secondsIn(text),
  }));
  return { name: checkName(draft.name.trim()), seconds, shape, phases: isPlayable ? phases : null };
};

/** Null while the draft has a fault. */
export const patternFromDraft = (draft: PatternDraft, id: string): Pattern | null => {
  const { name, phases } = checkDraft(draft);
  if (name !== null || phases === null) return null;
  return {
    id,
    name: draft.name.trim(),
    phases,
    defaultCycles: draft.defaultCycles,
    builtIn: false,
  };
};

export const draftOf = (
  { name, phases, defaultCycles }: Omit<Pattern, 'id' | 'builtIn'>,
  formatSeconds: (seconds: number) => string,
): PatternDraft => ({
  name,
  defaultCycles,
  phases: phases.map(({ kind, seconds }, key) => ({ key, kind, seconds: formatSeconds(seconds) })),
});
