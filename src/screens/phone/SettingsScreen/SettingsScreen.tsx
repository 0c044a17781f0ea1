import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@src/components/layout/Card';
import { PhonePage } from '@src/components/layout/PhonePage';
import { Choices } from '@src/components/ui/Choices';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { THEME_CHOICES, type Settings } from '@src/core/settings/settings';
import { useWrite } from '@src/data/store';
import { usePhoneRuntime, useSettings } from '@src/state/useRuntime';

import type { PhoneScreenProps } from '../../routes';
import { OwnPatterns } from '../OwnPatterns';
import { DataCard } from './components/DataCard';
import { EveningCard } from './components/EveningCard';
import { HealthCard } from './components/HealthCard';
import { TapsCard } from './components/TapsCard';
import { WatchCard } from './components/WatchCard';
import { useDataTasks } from './useDataTasks';

export const SettingsScreen = ({ navigation }: PhoneScreenProps<'Settings'>): ReactNode => {
  const { t } = useTranslation();
  const { appVersion } = usePhoneRuntime().services;
  const settings = useSettings();
  const write = useWrite();
  const tasks = useDataTasks();
  const change = (patch: Partial<Settings>): void =>
    write.mutate((db) => db.settings.update(patch));

  return (
    <PhonePage
      title={t('settings.title')}
      question={tasks.question}
      footer={write.isError && <Notice isProblem text={t('common.changeFailed')} />}
    >
      <EveningCard settings={settings} onChange={change} />
      <TapsCard
        settings={settings}
        onChange={change}
        onLesson={() => navigation.navigate('Lesson')}
      />
      <OwnPatterns />
      <Card title={t('settings.theme.title')}>
        <Choices
          label={t('settings.theme.title')}
          options={THEME_CHOICES}
          labelOf={(choice) => t(`settings.theme.${choice}`)}
          value={settings.theme}
          onChange={(theme) => change({ theme })}
        />
      </Card>
      <HealthCard />
      <WatchCard />
      <DataCard tasks={tasks} />
      <Card title={t('settings.about.title')}>
        <ThemedText>{t('settings.about.disclaimer')}</ThemedText>
        <PillButton
          glyph="lock"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ThemedText variant="caption" isCentred>
          {t('settings.about.version', { version: appVersion })}
        </ThemedText>
      </Card>
    </PhonePage>
  );
};
