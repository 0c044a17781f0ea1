import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import { Glyph } from '@src/components/ui/Glyph';
import { Loaded } from '@src/components/ui/Loaded';
import { PillButton } from '@src/components/ui/PillButton';
import { useHealthAccess, useHealthRequest } from '@src/data/health';
import { useRuntime } from '@src/state/useRuntime';

import { SystemSettingsButton } from './SystemSettingsButton';

export const HealthCard = (): ReactNode => {
  const { t } = useTranslation();
  const { health } = useRuntime().services;
  const stored = useHealthAccess();
  const request = useHealthRequest();
  return (
    <Card title={t('settings.health.title')}>
      <Loaded query={stored}>
        {(access) => (
          <Row>
            <Glyph name="heart" tone="accent" />
            <Titled
              title={t(`settings.health.${access ?? 'unknown'}`)}
              caption={t(`settings.health.hints.${access ?? 'unknown'}`)}
            />
          </Row>
        )}
      </Loaded>
      {stored.data === 'notAsked' && (
        <PillButton
          look="primary"
          label={t('settings.health.allow')}
          onPress={() => void request()}
        />
      )}
      <SystemSettingsButton label={t('settings.openSystem')} open={health.openSettings} />
    </Card>
  );
};
