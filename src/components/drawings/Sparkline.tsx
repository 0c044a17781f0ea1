import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { wholeBpm } from '@src/core/heart/bpm';
import type { HrSample } from '@src/core/session/session';
import { useTheme } from '@src/theme/ThemeScope';

import { scale } from './scale';
import { Picture } from './Picture';

/** A wobble of a beat or two is not stretched to look like a plunge. */
const MIN_SPAN_BPM = 10;
const EDGE = 4;

export const Sparkline = ({
  samples,
  height,
}: {
  samples: HrSample[];
  height: number;
}): ReactNode => {
  const { t } = useTranslation();
  const { accent } = useTheme().palette;
  const fadeId = useId();
  const [first, last] = [samples.at(0), samples.at(-1)];
  if (!first || !last) return null;

  const rates = samples.map(({ bpm }) => bpm);
  const [low, high] = [Math.min(...rates), Math.max(...rates)];
  const slack = Math.max(0, MIN_SPAN_BPM - (high - low)) / 2;
  const toY = scale([low - slack, high + slack], [height * 0.85, EDGE]);
  const label = t('heart.sparkline', {
    first: wholeBpm(first.bpm),
    last: wholeBpm(last.bpm),
    low: wholeBpm(low),
    high: wholeBpm(high),
  });

  return (
    <Picture label={label} height={height}>
      {(width) => {
        const toX = scale([first.t, last.t], [EDGE, width - EDGE]);
        const line = `M ${samples.map((s) => `${toX(s.t)} ${toY(s.bpm)}`).join(' L ')}`;
        return (
          <>
            <Defs>
              <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={accent} stopOpacity={0.3} />
                <Stop offset="1" stopColor={accent} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={`${line} V ${height} H ${EDGE} Z`} fill={`url(#${fadeId})`} />
            <Path
              d={line}
              stroke={accent}
              strokeWidth={1.8}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
            <Circle cx={toX(last.t)} cy={toY(last.bpm)} r={3} fill={accent} />
          </>
        );
      }}
    </Picture>
  );
};
