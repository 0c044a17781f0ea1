import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { breathLevels } from '@src/core/patterns/breathLevels';
import type { Phase } from '@src/core/patterns/pattern';
import { useTheme } from '@src/theme/ThemeScope';

import type { Tone } from '../ui/ThemedText';
import { scale } from './scale';

interface BreathLineProps {
  phases: Phase[];
  width: number;
  height: number;
  tone?: Tone;
  /** Marks where each tap falls. */
  hasTaps?: boolean;
}

/** Eases from each point to the next, so the line is smooth and never overshoots a value. */
const curveThrough = (points: { x: number; y: number }[]): string =>
  points
    .map(({ x, y }, index) => {
      const from = points[index - 1];
      if (!from) return `M ${x} ${y}`;
      const pull = (x - from.x) * 0.4;
      return `C ${from.x + pull} ${from.y} ${x - pull} ${y} ${x} ${y}`;
    })
    .join(' ');

const secondsOf = (phases: Phase[]): number => phases.reduce((sum, p) => sum + p.seconds, 0);

/** One breath of a pattern: the line rises with the inhale and falls with the exhale. */
export const BreathLine = ({
  phases,
  width,
  height,
  tone = 'accent',
  hasTaps,
}: BreathLineProps): ReactNode => {
  const colour = useTheme().palette[tone];
  const edge = hasTaps ? 6 : 2;
  const toX = scale([0, secondsOf(phases)], [edge, width - edge]);
  const toY = scale([0, 1], [height - edge, edge]);
  const points = breathLevels(phases).map((level, index) => ({
    x: toX(secondsOf(phases.slice(0, index))),
    y: toY(level),
  }));
  return (
    <View aria-hidden style={styles.line}>
      <Svg width={width} height={height}>
        <Path
          d={curveThrough(points)}
          stroke={colour}
          strokeWidth={2.2}
          strokeLinecap="round"
          fill="none"
        />
        {hasTaps &&
          points
            .slice(0, -1)
            .map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={5} fill={colour} />)}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ line: { alignSelf: 'center' } });
