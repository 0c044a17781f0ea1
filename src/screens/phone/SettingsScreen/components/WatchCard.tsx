import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import { Glyph } from '@src/components/ui/Glyph';
import { Loaded } from '@src/components/ui/Loaded';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { dayKeyOf } from '@src/core/time/days';
import { useSyncStatus } from '@src/data/store';
import { useFormats } from '@src/i18n/LanguageScope';
import { useRuntime } from '@src/state/useRuntime';

export const WatchCard = (): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { sync } = useRuntime().db;
  const status = useSyncStatus();

  const lastSync = (at: Date): string => {
    const date = formats.longDay(dayKeyOf(at));
    const time = formats.timeOfDay(lightFormat(at, 'HH:mm'));
    return t('settings.watch.lastSync', { when: t('detail.when', { date, time }) });
  };

  return (
    <Card title={t('settings.watch.title')}>
      <Loaded query={status}>
        {({ link, lastSyncAt, hasPeer, waitingCount: count }) => (
          <>
            <Row>
              <Glyph name="watch" tone={link === 'connected' ? 'accent' : 'inkSoft'} />
              <Titled
                title={t(`settings.watch.${link}`)}
                caption={
                  lastSyncAt ? lastSync(new Date(lastSyncAt)) : t('settings.watch.neverSynced')
                }
              />
            </Row>
            {hasPeer && (
              <ThemedText>
                {count === 0
                  ? t('settings.watch.nothingWaiting')
                  : t('settings.watch.waiting', { count })}
              </ThemedText>
            )}
          </>
        )}
      </Loaded>
      <PillButton
        glyph="refresh-cw"
        label={t('settings.watch.syncNow')}
        onPress={() => void sync.syncNow()}
      />
    </Card>
  );
};
