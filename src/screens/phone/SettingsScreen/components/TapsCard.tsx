import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Card } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import { Choices } from '@src/components/ui/Choices';
import { PillButton } from '@src/components/ui/PillButton';
import { Toggle } from '@src/components/ui/Toggle';
import { GUIDANCE_LEVELS, TAP_STRENGTHS } from '@src/core/settings/settings';

import type { SettingsCardProps } from './settingsCard';

export const TapsCard = ({
  settings,
  onChange,
  onLesson,
}: SettingsCardProps & { onLesson: () => void }): ReactNode => {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.taps.title')}>
      <Titled
        title={t('settings.taps.guidance')}
        caption={t(`settings.taps.guidanceHints.${settings.guidance}`)}
      />
      <Choices
        label={t('settings.taps.guidance')}
        options={GUIDANCE_LEVELS}
        labelOf={(level) => t(`settings.taps.guidanceLevels.${level}`)}
        value={settings.guidance}
        onChange={(guidance) => onChange({ guidance })}
      />
      <Titled
        title={t('settings.taps.strength')}
        caption={Platform.OS === 'ios' ? t('settings.taps.strengthHint') : undefined}
      />
      <Choices
        label={t('settings.taps.strength')}
        options={TAP_STRENGTHS}
        labelOf={(strength) => t(`settings.taps.strengths.${strength}`)}
        value={settings.tapStrength}
        onChange={(tapStrength) => onChange({ tapStrength })}
      />
      <Toggle
        label={t('settings.taps.tones')}
        hint={t('settings.taps.tonesHint')}
        isOn={settings.tonesOn}
        onChange={(tonesOn) => onChange({ tonesOn })}
      />
      <PillButton glyph="radio" label={t('lesson.title')} onPress={onLesson} />
    </Card>
  );
};
