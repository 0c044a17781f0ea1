import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BreathLine } from '@src/components/drawings/BreathLine';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Touchable } from '@src/components/ui/Touchable';
import { BUILT_IN } from '@src/core/patterns/builtInPatterns';
import type { Pattern } from '@src/core/patterns/pattern';
import type { Suggestion } from '@src/core/suggestion/suggestion';
import { useFormats } from '@src/i18n/LanguageScope';
import { themedStyles } from '@src/theme/themedStyles';
import { useTheme } from '@src/theme/ThemeScope';

interface SuggestionCardProps {
  suggestion: Suggestion;
  onChoose: (pattern: Pattern) => void;
}

export const SuggestionCard = ({ suggestion, onChoose }: SuggestionCardProps): ReactNode => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isWatch, palette } = useTheme();
  const tone = palette.isDark ? 'accent' : 'onAccent';
  const pattern = BUILT_IN[suggestion.patternId];
  const name = useFormats().patternName(pattern);
  const reason = t('home.reason', {
    dayPart: t(`home.dayPart.${suggestion.dayPart}`),
    rule: t(`home.rule.${suggestion.rule}`),
  });
  const line = isWatch ? { width: 64, height: 16 } : { width: 200, height: 52 };

  return (
    <Touchable
      label={t('home.suggestedLabel', { name, reason })}
      onPress={() => onChoose(pattern)}
      style={styles.card}
    >
      <BreathLine phases={pattern.phases} tone={tone} {...line} />
      <ThemedText variant="figure" tone={tone} isCentred>
        {name}
      </ThemedText>
      <ThemedText variant={isWatch ? 'caption' : 'body'} tone={tone} isCentred>
        {reason}
      </ThemedText>
    </Touchable>
  );
};

const useStyles = themedStyles(({ palette, layout, isWatch }) => ({
  card: {
    alignItems: 'center',
    gap: isWatch ? 0 : 4,
    paddingHorizontal: 6,
    paddingVertical: isWatch ? 10 : 26,
    borderRadius: layout.radius + 6,
    // A slab of the accent would dazzle in a dark room.
    backgroundColor: palette.isDark ? palette.accentWash : palette.accent,
  },
}));
