import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Touchable } from '@src/components/ui/Touchable';
import { shiftMonth } from '@src/core/calendar/calendar';
import { weekOf, type Plot } from '@src/core/garden/garden';
import type { DayKey, MonthKey } from '@src/core/time/days';
import { useFormats } from '@src/i18n/LanguageScope';
import { useTheme } from '@src/theme/ThemeScope';

import { useStyles } from './MonthGrid.styles';

interface MonthGridProps {
  month: MonthKey;
  weeks: (Plot | null)[][];
  today: DayKey;
  onMonth: (month: MonthKey) => void;
  onDay: (day: DayKey) => void;
}

const FIRST_DEEP_SHADE = 3;

export const MonthGrid = ({ month, weeks, today, onMonth, onDay }: MonthGridProps): ReactNode => {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { shades } = useTheme().palette;

  const cell = ({ day, minutes, stage }: Plot): ReactNode => {
    const facts = {
      date: formats.longDay(day),
      minutes: t('units.spokenMinutes', { count: minutes }),
    };
    const plainTone = day > today ? 'inkSoft' : 'ink';
    return (
      <Touchable
        key={day}
        label={t(day === today ? 'calendar.today' : 'calendar.day', facts)}
        onPress={() => onDay(day)}
        style={styles.cell}
      >
        <View style={[styles.halo, day === today && styles.today]}>
          <View style={[styles.disc, { backgroundColor: shades[stage] }]}>
            <ThemedText
              tone={stage >= FIRST_DEEP_SHADE ? 'onAccent' : plainTone}
              maxFontSizeMultiplier={1.6}
            >
              {Number(day.slice(-2))}
            </ThemedText>
          </View>
        </View>
      </Touchable>
    );
  };

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <RoundButton
          look="bare"
          glyph="chevron-left"
          label={t('calendar.previous')}
          onPress={() => onMonth(shiftMonth(month, -1))}
        />
        <ThemedText
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="heading"
          isCentred
          style={styles.fill}
        >
          {formats.month(month)}
        </ThemedText>
        <RoundButton
          look="bare"
          glyph="chevron-right"
          label={t('calendar.next')}
          onPress={() => onMonth(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekOf(today).map((day) => (
          <ThemedText key={day} variant="caption" isCentred style={styles.fill}>
            {formats.weekdayInitial(day)}
          </ThemedText>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.row}>
          {week.map((plot, column) =>
            plot ? cell(plot) : <View key={column} style={styles.fill} />,
          )}
        </View>
      ))}
    </View>
  );
};
