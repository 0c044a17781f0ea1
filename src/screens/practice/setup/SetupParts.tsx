import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@src/components/layout/Card';
import { Notice } from '@src/components/ui/Notice';
import { PillButton, RoundButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Toggle } from '@src/components/ui/Toggle';
import { isDriftOff } from '@src/core/patterns/driftOff';
import { isLongEnoughToSave, SESSION_RULES } from '@src/core/session/session';
import { useFormats } from '@src/i18n/LanguageScope';
import { useTheme } from '@src/theme/ThemeScope';

import type { Setup } from './useSetup';

interface PartProps {
  setup: Setup;
}

export const Timings = ({ setup: { plan, totalMs } }: PartProps): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id, phases } = plan.pattern;
  const length = formats.duration(Math.min(totalMs, SESSION_RULES.capMs) / 1000);
  return (
    <ThemedText variant={useTheme().isWatch ? 'caption' : 'body'} tone="inkSoft" isCentred>
      {isDriftOff(id) ? t('patterns.driftOff.purpose') : formats.timings(phases)}
      {'\n'}
      {t('setup.length', { length })}
    </ThemedText>
  );
};

export const SetupNotices = ({ setup }: PartProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <>
      {!isLongEnoughToSave(setup.totalMs) && <Notice text={t('setup.tooShort')} />}
      {setup.totalMs > SESSION_RULES.capMs && <Notice text={t('setup.capped')} />}
      {setup.hasStartFailed && <Notice isProblem text={t('setup.startFailed')} />}
    </>
  );
};

export const DriftOffNote = ({ setup }: PartProps): ReactNode => {
  const { t } = useTranslation();
  return isDriftOff(setup.plan.pattern.id) && <Notice text={t('setup.driftOff')} />;
};

export const StartButton = ({ setup }: PartProps): ReactNode => {
  const { t } = useTranslation();
  const Button = useTheme().isWatch ? RoundButton : PillButton;
  return <Button look="primary" glyph="play" label={t('setup.start')} onPress={setup.start} />;
};

export const HapticOnlyChoice = ({ setup: { plan, isLocked, choose } }: PartProps): ReactNode => {
  const { t } = useTranslation();
  const hint = useTheme().isWatch ? undefined : t('setup.hapticOnlyHint');
  return (
    <Card>
      <Toggle
        label={t('setup.hapticOnly')}
        hint={isLocked ? t('setup.lockedByBedtime') : hint}
        isOn={plan.hapticOnly}
        isLocked={isLocked}
        onChange={(hapticOnly) => choose({ hapticOnly })}
      />
      {isLocked && (
        <PillButton label={t('setup.override')} onPress={() => choose({ hapticOnly: false })} />
      )}
    </Card>
  );
};
