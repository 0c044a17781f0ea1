import type { ReactNode } from 'react';

import { BreathLine } from '@src/components/drawings/BreathLine';
import { RowCard } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import type { Pattern } from '@src/core/patterns/pattern';
import { useFormats } from '@src/i18n/LanguageScope';
import { useTheme } from '@src/theme/ThemeScope';

interface PatternRowProps {
  pattern: Pattern;
  onChoose: (pattern: Pattern) => void;
}

export const PatternRow = ({ pattern, onChoose }: PatternRowProps): ReactNode => {
  const formats = useFormats();
  const line = useTheme().isWatch ? { width: 28, height: 16 } : { width: 52, height: 24 };
  const [name, purpose] = [formats.patternName(pattern), formats.patternPurpose(pattern)];
  return (
    <RowCard label={`${name}, ${purpose}`} onPress={() => onChoose(pattern)}>
      <BreathLine phases={pattern.phases} {...line} />
      <Titled title={name} caption={purpose} />
    </RowCard>
  );
};
