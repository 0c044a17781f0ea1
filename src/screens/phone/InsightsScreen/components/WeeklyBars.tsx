import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Rect, Text } from 'react-native-svg';

import { scale } from '@src/components/drawings/scale';
import { Picture } from '@src/components/drawings/Picture';
import { Card } from '@src/components/layout/Card';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { WeekMinutes } from '@src/core/insights/insights';
import { useFormats } from '@src/i18n/LanguageScope';
import { DISPLAY_FONT } from '@src/theme/theme';
import { useTheme } from '@src/theme/ThemeScope';

const HEIGHT = 110;

export const WeeklyBars = ({ weeks }: { weeks: WeekMinutes[] }): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { palette } = useTheme();
  const [date] = weeks.slice(0, 1).map(({ monday }) => formats.shortDay(monday));
  const minutes = weeks.map((week) => week.minutes);
  const toHeight = scale([0, Math.max(...minutes)], [3, HEIGHT - 16]);

  if (minutes.every((value) => value === 0)) {
    return (
      <Card title={t('insights.weekly')}>
        <ThemedText tone="inkSoft">{t('insights.weeklyEmpty')}</ThemedText>
      </Card>
    );
  }
  return (
    <Card title={t('insights.weekly')}>
      <Picture
        label={t('insights.weeklyChart', { date, minutes: minutes.join(', ') })}
        height={HEIGHT}
      >
        {(width) =>
          minutes.map((value, index) => {
            const slot = width / minutes.length;
            const top = HEIGHT - toHeight(value);
            const fill = index === minutes.length - 1 ? palette.accent : palette.shades[2];
            return (
              <G key={index}>
                <Rect
                  x={index * slot + 3}
                  y={top}
                  width={slot - 6}
                  height={HEIGHT - top}
                  rx={5}
                  fill={fill}
                />
                {value > 0 && (
                  <Text
                    x={(index + 0.5) * slot}
                    y={top - 4}
                    textAnchor="middle"
                    fontFamily={DISPLAY_FONT}
                    fontSize={11}
                    fill={palette.inkSoft}
                  >
                    {String(value)}
                  </Text>
                )}
              </G>
            );
          })
        }
      </Picture>
      <View aria-hidden style={styles.ends}>
        <ThemedText variant="caption">{date}</ThemedText>
        <ThemedText variant="caption">{t('insights.thisWeek')}</ThemedText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
