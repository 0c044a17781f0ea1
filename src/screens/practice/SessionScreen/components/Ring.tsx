import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { LiveSession } from '@src/state/sessionRunner';
import { useTheme } from '@src/theme/ThemeScope';

import { useFullness, useReduceMotion } from './useFullness';

const MAX_SIZE = 300;
const MIN_WORDS_WIDTH = 136;

export const Ring = ({ live, children }: { live: LiveSession; children: ReactNode }): ReactNode => {
  const { palette } = useTheme();
  const [size, setSize] = useState(0);
  const fullness = useFullness(live);
  const between = (empty: number): Animated.AnimatedInterpolation<number> =>
    fullness.interpolate({ inputRange: [0, 1], outputRange: [empty, 1] });
  const motion = useReduceMotion()
    ? { opacity: between(0.2) }
    : { transform: [{ scale: between(0.62) }] };
  const disc = { position: 'absolute', width: size, height: size, borderRadius: size / 2 } as const;

  return (
    <View
      style={styles.centre}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_SIZE))
      }
    >
      <Svg aria-hidden style={disc} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={49} stroke={palette.line} strokeWidth={0.6} fill="none" />
      </Svg>
      <Animated.View aria-hidden testID="ring" style={[disc, motion]}>
        <LinearGradient colors={[palette.shades[2], palette.accentWash]} style={disc} />
        <Svg style={disc} viewBox="0 0 100 100">
          <Circle
            cx={50}
            cy={50}
            r={49}
            stroke={palette.accent}
            strokeOpacity={0.55}
            strokeWidth={2}
            fill="none"
          />
        </Svg>
      </Animated.View>
      <View accessible style={{ maxWidth: Math.max(size * 0.9, MIN_WORDS_WIDTH) }}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
