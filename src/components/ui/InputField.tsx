import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { themedStyles } from '@src/theme/themedStyles';
import { useTheme } from '@src/theme/ThemeScope';

import { ThemedText } from './ThemedText';

interface InputFieldProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'inputMode'> {
  label: string;
  /** For a screen reader, where the label alone would not tell this field from its neighbours. */
  spokenLabel?: string;
  fault: string | null;
}

export const InputField = ({ label, spokenLabel, fault, ...input }: InputFieldProps): ReactNode => {
  const styles = useStyles();
  const { palette } = useTheme();
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <ThemedText tone="inkSoft">{label}</ThemedText>
        <TextInput
          {...input}
          aria-label={spokenLabel ?? label}
          enterKeyHint="done"
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          style={[styles.input, fault !== null && styles.faulty]}
        />
      </View>
      {fault !== null && (
        <ThemedText role="alert" aria-live="polite" variant="caption" tone="danger">
          {fault}
        </ThemedText>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ palette, layout, type }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: layout.gap },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.target,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.inkSoft,
    color: palette.ink,
    fontSize: type.heading.fontSize,
  },
  faulty: { borderColor: palette.danger, backgroundColor: palette.dangerWash },
}));
