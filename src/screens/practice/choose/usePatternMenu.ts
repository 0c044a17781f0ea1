import { isBedtime } from '@src/core/bedtime/bedtime';
import { BUILT_IN_PATTERNS } from '@src/core/patterns/builtInPatterns';
import { DRIFT_OFF } from '@src/core/patterns/driftOff';
import type { Pattern } from '@src/core/patterns/pattern';
import type { Suggestion } from '@src/core/suggestion/suggestion';
import { useSuggestion } from '@src/data/health';
import { useNow } from '@src/state/usePresence';
import { useSettings } from '@src/state/useRuntime';

interface PatternMenu {
  suggestion: Suggestion;
  isBedtimeNow: boolean;
  builtIns: Pattern[];
}

export const usePatternMenu = (): PatternMenu => {
  const now = useNow();
  const isBedtimeNow = isBedtime(useSettings(), now);
  return {
    suggestion: useSuggestion(now),
    isBedtimeNow,
    builtIns: isBedtimeNow ? [DRIFT_OFF, ...BUILT_IN_PATTERNS] : BUILT_IN_PATTERNS,
  };
};
