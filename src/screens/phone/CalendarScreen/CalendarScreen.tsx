import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Plant } from '@src/components/drawings/Plant';
import { Card, Row } from '@src/components/layout/Card';
import { Figures } from '@src/components/layout/Figures';
import { PhonePage } from '@src/components/layout/PhonePage';
import { Titled } from '@src/components/layout/Titled';
import { Loaded } from '@src/components/ui/Loaded';
import { PillButton, RoundButton } from '@src/components/ui/PillButton';
import { calendarOf } from '@src/core/calendar/calendar';
import { monthOf, type MonthKey } from '@src/core/time/days';
import { useMonthSessions, usePractisedMonths } from '@src/data/sessions';
import { useFormats } from '@src/i18n/LanguageScope';
import { useToday } from '@src/state/usePresence';

import { StorageNotices } from '../../practice/choose/StorageNotices';
import type { PhoneScreenProps } from '../../routes';
import { MonthGrid } from './components/MonthGrid';
import { WeekGarden } from './components/WeekGarden';

export const CalendarScreen = ({ navigation }: PhoneScreenProps<'Calendar'>): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  // Null follows today, also into a new month.
  const [otherMonth, setOtherMonth] = useState<MonthKey | null>(null);
  const month = otherMonth ?? monthOf(today);
  const sessions = useMonthSessions(month);
  const calendar = calendarOf(month, sessions.data ?? []);
  const isNew = usePractisedMonths().data?.length === 0;

  return (
    <PhonePage
      title={t('common.appName')}
      actions={
        <>
          <RoundButton
            look="bare"
            glyph="bar-chart-2"
            label={t('insights.title')}
            onPress={() => navigation.navigate('Insights')}
          />
          <RoundButton
            look="bare"
            glyph="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={
        <PillButton
          look="primary"
          glyph="wind"
          label={t('calendar.breathe')}
          onPress={() => navigation.navigate('Breathe')}
        />
      }
    >
      <StorageNotices />
      {isNew && (
        <Card>
          <Row>
            <Plant stage={2} width={56} />
            <Titled title={t('calendar.empty')} caption={t('calendar.emptyHint')} />
          </Row>
        </Card>
      )}
      <MonthGrid
        month={month}
        weeks={calendar.weeks}
        today={today}
        onMonth={(chosen) => setOtherMonth(chosen === monthOf(today) ? null : chosen)}
        onDay={(day) => navigation.navigate('Day', { day })}
      />
      {month !== monthOf(today) && (
        <PillButton
          look="bare"
          label={t('calendar.thisMonth')}
          onPress={() => setOtherMonth(null)}
        />
      )}
      {!isNew && (
        <Loaded query={sessions}>
          {() => (
            <Card>
              <Figures
                items={[
                  { name: t('calendar.minutes'), value: formats.number(calendar.totalMinutes) },
                  { name: t('calendar.sessions'), value: formats.number(calendar.sessionCount) },
                  { name: t('calendar.days'), value: formats.number(calendar.dayCount) },
                ]}
              />
            </Card>
          )}
        </Loaded>
      )}
      <WeekGarden today={today} />
    </PhonePage>
  );
};
