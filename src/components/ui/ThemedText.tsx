import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { TextVariant } from '@src/theme/theme';
import { useTheme } from '@src/theme/ThemeScope';

export type Tone = 'ink' | 'inkSoft' | 'accent' | 'onAccent' | 'danger';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentred?: boolean;
}

export const ThemedText = ({
  variant = 'body',
  tone = variant === 'caption' ? 'inkSoft' : 'ink',
  isCentred = false,
  style,
  ...props
}: ThemedTextProps): ReactNode => {
  const { type, palette } = useTheme();
  const colour = { color: palette[tone] };
  return (
    <Text
      {...props}
      style={[styles.text, type[variant], colour, isCentred && styles.centred, style]}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
