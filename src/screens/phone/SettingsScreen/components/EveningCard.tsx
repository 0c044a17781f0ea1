import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card, Row } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import { Notice } from '@src/components/ui/Notice';
import { Toggle } from '@src/components/ui/Toggle';
import { BEDTIME_END, isValidBedtimeStart } from '@src/core/bedtime/bedtime';
import type { TimeFieldProps } from '@src/core/ports/device';
import { useFormats } from '@src/i18n/LanguageScope';
import { usePhoneRuntime } from '@src/state/useRuntime';

import type { SettingsCardProps } from './settingsCard';
import { SystemSettingsButton } from './SystemSettingsButton';

const TimeRow = (field: TimeFieldProps): ReactNode => {
  const { TimeField } = usePhoneRuntime().services;
  return (
    <Row>
      <Titled title={field.label} />
      <TimeField {...field} />
    </Row>
  );
};

export const EveningCard = ({ settings, onChange }: SettingsCardProps): ReactNode => {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.evening' });
  const { reminder, services } = usePhoneRuntime();
  const { isDenied, wasRefused } = useStore(reminder.store);
  const [wasStartRefused, setWasStartRefused] = useState(false);
  const end = useFormats().timeOfDay(BEDTIME_END);

  const changeStart = (bedtimeStart: string): void => {
    const isValid = isValidBedtimeStart(bedtimeStart);
    setWasStartRefused(!isValid);
    if (isValid) onChange({ bedtimeStart });
  };

  return (
    <>
      <Card title={t('title')}>
        <Toggle
          label={t('reminder')}
          hint={t('reminderHint')}
          isOn={settings.reminderOn && !isDenied}
          onChange={(reminderOn) => onChange({ reminderOn })}
        />
        {isDenied && <Notice isProblem text={t('denied')} />}
        {isDenied && (
          <SystemSettingsButton label={t('allow')} open={services.reminders.openSettings} />
        )}
        {wasRefused && <Notice isProblem text={t('refused')} />}
        <TimeRow
          label={t('reminderTime')}
          value={settings.reminderTime}
          onChange={(reminderTime) => onChange({ reminderTime })}
        />
      </Card>
      <Card>
        <Toggle
          label={t('bedtime')}
          hint={t('bedtimeHint', { end })}
          isOn={settings.bedtimeOn}
          onChange={(bedtimeOn) => onChange({ bedtimeOn })}
        />
        <TimeRow label={t('bedtimeStart')} value={settings.bedtimeStart} onChange={changeStart} />
        {wasStartRefused && <Notice isProblem text={t('bedtimeRefused', { end })} />}
      </Card>
    </>
  );
};
