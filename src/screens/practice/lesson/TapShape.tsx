import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LessonTopic } from '@src/core/lesson/lesson';
import { themedStyles } from '@src/theme/themedStyles';

const PULSES: Record<LessonTopic, { count: number; width: number; height: number }> = {
  inhale: { count: 1, width: 16, height: 16 },
  tick: { count: 3, width: 5, height: 5 },
  inhale2: { count: 1, width: 6, height: 24 },
  hold: { count: 2, width: 16, height: 16 },
  exhale: { count: 1, width: 48, height: 16 },
  finish: { count: 4, width: 8, height: 18 },
};

/** A tap drawn as it feels. */
export const TapShape = ({ topic }: { topic: LessonTopic }): ReactNode => {
  const styles = useStyles();
  const { count, ...size } = PULSES[topic];
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.pulse, size]} />
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ palette }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 52,
    height: 36,
  },
  pulse: { borderRadius: 7, backgroundColor: palette.accent },
}));
