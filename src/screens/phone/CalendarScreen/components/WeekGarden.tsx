import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GardenBed } from '@src/components/drawings/GardenBed';
import { Card } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import { Loaded } from '@src/components/ui/Loaded';
import type { DayKey } from '@src/core/time/days';
import { useGarden } from '@src/data/sessions';

export const WeekGarden = ({ today }: { today: DayKey }): ReactNode => {
  const { t } = useTranslation();
  const garden = useGarden(today);
  const [width, setWidth] = useState(0);
  return (
    <Loaded query={garden}>
      {({ plots, totalMinutes }) => (
        <Card>
          <Titled
            title={t('garden.title')}
            caption={t('garden.weekTotal', { minutes: totalMinutes })}
          />
          <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <GardenBed plots={plots} today={today} plantWidth={Math.floor(width / plots.length)} />
          </View>
        </Card>
      )}
    </Loaded>
  );
};
