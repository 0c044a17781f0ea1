import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { themedStyles } from '@src/theme/themedStyles';

export const ProgressBar = ({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const width = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, width]} />
    </View>
  );
};

const useStyles = themedStyles(({ palette }) => ({
  track: { height: 10, borderRadius: 5, overflow: 'hidden', backgroundColor: palette.raised },
  fill: { height: 10, borderRadius: 5, backgroundColor: palette.accent },
}));
