import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Rect } from 'react-native-svg';

import { scale } from '@src/components/drawings/scale';
import { Picture } from '@src/components/drawings/Picture';
import { signedBpm } from '@src/core/heart/bpm';
import type { PatternTotals } from '@src/core/insights/totals';
import { meanOf } from '@src/core/insights/verdict';
import { useTheme } from '@src/theme/ThemeScope';

interface ChangeDotsProps {
  pattern: PatternTotals;
  /** Shared by all patterns, so that their rows can be compared. */
  domain: [number, number];
}

const HEIGHT = 32;
const GOLDEN_RATIO = 0.618;

export const ChangeDots = ({
  pattern: { latestChanges, changes },
  domain,
}: ChangeDotsProps): ReactNode => {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const [low, high] = [
    signedBpm(Math.min(...latestChanges)),
    signedBpm(Math.max(...latestChanges)),
  ];
  // Height means nothing: it only keeps equal values from hiding one another.
  const toY = scale([0, 1], [7, HEIGHT - 7]);

  return (
    <Picture label={t('insights.dots', { low, high })} height={HEIGHT}>
      {(width) => {
        const toX = scale(domain, [10, width - 10]);
        return (
          <>
            <Rect width={width} height={HEIGHT} rx={10} fill={palette.ground} />
            <Rect x={toX(0) - 0.5} width={1} height={HEIGHT} fill={palette.inkSoft} />
            {latestChanges.map((change, index) => (
              <Circle
                key={index}
                cx={toX(change)}
                cy={toY((0.5 + index * GOLDEN_RATIO) % 1)}
                r={3}
                fill={palette.accent}
                opacity={0.4}
              />
            ))}
            <Rect
              x={toX(meanOf(changes)) - 2}
              y={2}
              width={4}
              height={HEIGHT - 4}
              rx={2}
              fill={palette.accent}
            />
          </>
        );
      }}
    </Picture>
  );
};
