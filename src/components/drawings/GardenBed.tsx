import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Plot } from '@src/core/garden/garden';
import type { DayKey } from '@src/core/time/days';
import { useFormats } from '@src/i18n/LanguageScope';
import { useTheme } from '@src/theme/ThemeScope';

import { ThemedText } from '../ui/ThemedText';
import { Plant } from './Plant';

interface GardenBedProps {
  plots: Plot[];
  today: DayKey;
  plantWidth: number;
}

/** A row of plots. Today's stands in a patch of light. */
export const GardenBed = ({ plots, today, plantWidth }: GardenBedProps): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { accentWash } = useTheme().palette;
  return (
    <View style={styles.bed}>
      {plots.map(({ day, minutes, stage }) => (
        <View
          key={day}
          accessible
          role="img"
          aria-label={t('garden.plot', {
            day: formats.weekday(day),
            minutes: t('units.spokenMinutes', { count: minutes }),
            stage,
            plant: t('garden.stages', { returnObjects: true })[stage],
          })}
          style={styles.plot}
        >
          {day === today && (
            <LinearGradient
              colors={[`${accentWash}00`, accentWash]}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={day > today && styles.toCome}>
            <Plant stage={stage} width={plantWidth} />
          </View>
          <ThemedText variant="caption" tone={day === today ? 'accent' : 'inkSoft'}>
            {formats.weekdayInitial(day)}
          </ThemedText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bed: { flexDirection: 'row', justifyContent: 'center' },
  plot: { alignItems: 'center', borderRadius: 12, overflow: 'hidden' },
  toCome: { opacity: 0.5 },
});
