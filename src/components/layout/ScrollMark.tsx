import { useId, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { WatchFace } from '@src/state/services';
import { useTheme } from '@src/theme/ThemeScope';

interface ScrollMarkProps {
  face: WatchFace;
  scrolled: Animated.Value;
  range: number;
}

const [TRACK_REACH, THUMB_REACH, INSET] = [24, 7, 3];

/** Rows fade as they scroll past the edge of a round screen. */
const Rim = (): ReactNode => {
  const { ground } = useTheme().palette;
  const id = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={id}>
          <Stop offset="0.86" stopColor={ground} stopOpacity={0} />
          <Stop offset="1" stopColor={ground} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${id})`} />
    </Svg>
  );
};

/** How far down the page is, drawn along the screen's edge: a round one would cut off a straight bar. */
export const ScrollMark = ({ face, scrolled, range }: ScrollMarkProps): ReactNode => {
  const { palette } = useTheme();
  const radius = face.width / 2 - INSET;

  const mark = (reach: number, colour: string): ReactNode => {
    const x = face.width / 2 + (face.isRound ? Math.sqrt(radius ** 2 - reach ** 2) : radius);
    const join = face.isRound ? `A ${radius} ${radius} 0 0 1` : 'L';
    const path = `M ${x} ${face.height / 2 - reach} ${join} ${x} ${face.height / 2 + reach}`;
    return (
      <Svg width={face.width} height={face.height}>
        <Path d={path} stroke={colour} strokeWidth={3} strokeLinecap="round" fill="none" />
      </Svg>
    );
  };

  const travel = TRACK_REACH - THUMB_REACH;
  const along = (outputRange: number[] | string[]): Animated.AnimatedInterpolation<number> =>
    scrolled.interpolate({ inputRange: [0, range], outputRange, extrapolate: 'clamp' });
  const move = face.isRound
    ? { rotate: along([`${-travel / radius}rad`, `${travel / radius}rad`]) }
    : { translateY: along([-travel, travel]) };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {face.isRound && <Rim />}
      {mark(TRACK_REACH, palette.line)}
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [move] }]}>
        {mark(THUMB_REACH, palette.inkSoft)}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none', overflow: 'hidden' } });
