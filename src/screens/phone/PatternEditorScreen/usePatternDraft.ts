import { useState } from 'react';

import { BUILT_IN } from '@src/core/patterns/builtInPatterns';
import type { Pattern, Phase } from '@src/core/patterns/pattern';
import {
  checkDraft,
  draftOf,
  type DraftPhase,
  type PatternDraft,
} from '@src/core/patterns/patternDraft';
import { useFormats } from '@src/i18n/LanguageScope';

interface DraftEditor {
  draft: PatternDraft;
  /** The last that were whole, so the drawing stays while a field is half typed. */
  drawnPhases: Phase[];
  isChanged: boolean;
  edit: (patch: Partial<PatternDraft>) => void;
  editPhase: (phase: DraftPhase) => void;
  addPhase: () => void;
  removePhase: (key: number) => void;
}

export const usePatternDraft = (saved: Pattern | undefined): DraftEditor => {
  const formats = useFormats();
  const source = saved ?? { ...BUILT_IN.calm46, name: '' };
  const [first] = useState(() => draftOf(source, formats.number));
  const [{ draft, drawnPhases }, setState] = useState({ draft: first, drawnPhases: source.phases });
  const edit = (patch: Partial<PatternDraft>): void => {
    const next = { ...draft, ...patch };
    setState({ draft: next, drawnPhases: checkDraft(next).phases ?? drawnPhases });
  };
  const { phases } = draft;

  return {
    draft,
    drawnPhases,
    isChanged: JSON.stringify(draft) !== JSON.stringify(first),
    edit,
    editPhase: (edited) => edit({ phases: phases.map((p) => (p.key === edited.key ? edited : p)) }),
    addPhase: () => {
      const key = Math.max(...phases.map((phase) => phase.key)) + 1;
      const kind = phases.at(-1)?.kind === 'exhale' ? 'holdEmpty' : 'exhale';
      edit({ phases: [...phases, { key, kind, seconds: '4' }] });
    },
    removePhase: (key) => edit({ phases: phases.filter((phase) => phase.key !== key) }),
  };
};
