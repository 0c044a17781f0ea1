import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Plant } from '@src/components/drawings/Plant';
import { PhonePage } from '@src/components/layout/PhonePage';
import { Loaded } from '@src/components/ui/Loaded';
import { ThemedText } from '@src/components/ui/ThemedText';
import { plotOf } from '@src/core/garden/garden';
import { minutesByDay } from '@src/core/time/dayMinutes';
import { monthOf } from '@src/core/time/days';
import { useMonthSessions } from '@src/data/sessions';
import { useFormats } from '@src/i18n/LanguageScope';

import type { PhoneScreenProps } from '../../routes';
import { SessionRow } from './components/SessionRow';
import { styles } from './DayScreen.styles';

export const DayScreen = ({ navigation, route }: PhoneScreenProps<'Day'>): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { day } = route.params;
  const month = useMonthSessions(monthOf(day));

  return (
    <PhonePage title={formats.longDay(day)}>
      <Loaded query={month}>
        {(all) => {
          const sessions = all.filter(({ localDate }) => localDate === day);
          const { minutes, stage } = plotOf(day, minutesByDay(sessions));
          const isEmpty = sessions.length === 0;
          return (
            <>
              <View style={styles.plot}>
                <Plant stage={stage} width={104} />
                <ThemedText variant={isEmpty ? 'heading' : 'title'} isCentred>
                  {isEmpty ? t('day.empty') : t('units.spokenMinutes', { count: minutes })}
                </ThemedText>
                <ThemedText tone="inkSoft" isCentred>
                  {isEmpty ? t('day.emptyHint') : t('units.sessions', { count: sessions.length })}
                </ThemedText>
              </View>
              {sessions.map((session) => (
                <SessionRow
                  key={session.id}
                  session={session}
                  onPress={() =>
                    navigation.navigate('SessionDetail', { id: session.id, localDate: day })
                  }
                />
              ))}
            </>
          );
        }}
      </Loaded>
    </PhonePage>
  );
};
