import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { useTheme } from '@src/theme/ThemeScope';

import type { Tone } from './ThemedText';

export type GlyphName = keyof typeof Feather.glyphMap;

export const Glyph = ({ name, tone = 'ink' }: { name: GlyphName; tone?: Tone }): ReactNode => {
  const { palette, layout } = useTheme();
  return <Feather aria-hidden name={name} size={layout.icon} color={palette[tone]} />;
};
