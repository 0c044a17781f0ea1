import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@src/theme/themedStyles';
import { useTheme } from '@src/theme/ThemeScope';

import { PillButton } from './PillButton';
import { ThemedText } from './ThemedText';
import type { ControlProps } from './Touchable';

interface NoticeProps {
  text: string;
  isProblem?: boolean;
  action?: ControlProps;
}

export const Notice = ({ text, isProblem = false, action }: NoticeProps): ReactNode => {
  const styles = useStyles();
  const { isWatch } = useTheme();
  return (
    <View style={[styles.box, isProblem && styles.problem]}>
      <ThemedText
        role={isProblem ? 'alert' : 'status'}
        aria-live="polite"
        tone={isProblem ? 'danger' : 'ink'}
        isCentred={isWatch}
      >
        {text}
      </ThemedText>
      {action && <PillButton look="primary" {...action} />}
    </View>
  );
};

const useStyles = themedStyles(({ palette, layout }) => ({
  box: {
    gap: layout.gap,
    paddingHorizontal: layout.padding,
    paddingVertical: 12,
    borderRadius: layout.radius,
    backgroundColor: palette.accentWash,
  },
  problem: { backgroundColor: palette.dangerWash },
}));
