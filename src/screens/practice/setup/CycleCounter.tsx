import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Touchable } from '@src/components/ui/Touchable';
import { PATTERN_LIMITS } from '@src/core/patterns/pattern';
import { themedStyles } from '@src/theme/themedStyles';

interface CycleCounterProps {
  label: string;
  cycles: number;
  onChange: (cycles: number) => void;
  /** On a watch, pressing the number hands it the crown. */
  crown?: { isOn: boolean; toggle: () => void };
}

export const CycleCounter = ({ label, cycles, onChange, crown }: CycleCounterProps): ReactNode => {
  const styles = useStyles();
  const { t } = useTranslation();
  const count = (
    <>
      <ThemedText variant="figure" aria-live="polite" isCentred>
        {cycles}
      </ThemedText>
      <ThemedText variant="caption" isCentred>
        {label}
      </ThemedText>
    </>
  );

  return (
    <View style={styles.row}>
      <RoundButton
        glyph="minus"
        label={t('setup.fewerCycles')}
        isDisabled={cycles <= PATTERN_LIMITS.minCycles}
        onPress={() => onChange(cycles - 1)}
      />
      {crown ? (
        <Touchable
          role="switch"
          label={t('setup.crownSetsCycles', { cycles })}
          isChecked={crown.isOn}
          onPress={crown.toggle}
          style={[styles.count, crown.isOn && styles.held]}
        >
          {count}
        </Touchable>
      ) : (
        <View accessible style={styles.count}>
          {count}
        </View>
      )}
      <RoundButton
        glyph="plus"
        label={t('setup.moreCycles')}
        isDisabled={cycles >= PATTERN_LIMITS.maxCycles}
        onPress={() => onChange(cycles + 1)}
      />
    </View>
  );
};

const useStyles = themedStyles(({ palette }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  count: { flex: 1, borderRadius: 14 },
  held: {
    backgroundColor: palette.accentWash,
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: palette.accent,
  },
}));
