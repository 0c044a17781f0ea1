import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GardenBed } from '@src/components/drawings/GardenBed';
import { useWatchBody, WatchPage } from '@src/components/layout/WatchPage';
import { Loaded } from '@src/components/ui/Loaded';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useGarden } from '@src/data/sessions';
import { useToday } from '@src/state/usePresence';

import { styles } from './GardenScreen.styles';

const BACK_ROW = 4;

export const GardenScreen = (): ReactNode => {
  const { t } = useTranslation();
  const today = useToday();
  const garden = useGarden(today);
  const bed = { today, plantWidth: Math.round(useWatchBody().face.width * 0.2) };

  return (
    <WatchPage title={t('garden.title')} hasBack>
      <Loaded query={garden}>
        {({ plots, totalMinutes }) => (
          <View style={styles.beds}>
            <GardenBed plots={plots.slice(0, BACK_ROW)} {...bed} />
            <GardenBed plots={plots.slice(BACK_ROW)} {...bed} />
            <ThemedText variant="caption" tone="ink" isCentred>
              {t('garden.weekTotal', { minutes: totalMinutes })}
            </ThemedText>
          </View>
        )}
      </Loaded>
      <ThemedText variant="caption" isCentred>
        {t('garden.hint')}
      </ThemedText>
    </WatchPage>
  );
};
