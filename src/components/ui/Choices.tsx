import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@src/theme/themedStyles';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChoicesProps<T> {
  label: string;
  options: readonly T[];
  labelOf: (option: T) => string;
  value: T | null;
  onChange: (option: T) => void;
  /** Three to a row, for options that would not fit in one. */
  isGrid?: boolean;
}

export const Choices = <T extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
  isGrid,
}: ChoicesProps<T>): ReactNode => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={labelOf(option)}
          isChecked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, isGrid && styles.third, option === value && styles.chosen]}
        >
          <ThemedText tone={option === value ? 'onAccent' : 'ink'} isCentred>
            {labelOf(option)}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ palette, layout, isWatch }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
  option: {
    flexGrow: isWatch ? 0 : 1,
    paddingHorizontal: 10,
    borderRadius: layout.target / 2,
    backgroundColor: palette.raised,
  },
  third: { minWidth: '30%' },
  chosen: { backgroundColor: palette.accent },
}));
