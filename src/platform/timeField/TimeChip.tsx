import type { ReactNode } from 'react';

import { ThemedText } from '@src/components/ui/ThemedText';
import { Touchable } from '@src/components/ui/Touchable';
import { useFormats } from '@src/i18n/LanguageScope';
import { themedStyles } from '@src/theme/themedStyles';

interface TimeChipProps {
  label: string;
  value: string;
  onPress: () => void;
}

export const TimeChip = ({ label, value, onPress }: TimeChipProps): ReactNode => {
  const styles = useStyles();
  const time = useFormats().timeOfDay(value);
  return (
    <Touchable label={`${label}, ${time}`} onPress={onPress} style={styles.chip}>
      <ThemedText variant="heading" tone="accent">
        {time}
      </ThemedText>
    </Touchable>
  );
};

const useStyles = themedStyles(({ palette, layout }) => ({
  chip: {
    paddingHorizontal: layout.padding,
    borderRadius: layout.target / 2,
    backgroundColor: palette.accentWash,
  },
}));
