import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BreathLine } from '@src/components/drawings/BreathLine';
import { Card } from '@src/components/layout/Card';
import { PhonePage } from '@src/components/layout/PhonePage';
import { isDriftOff } from '@src/core/patterns/driftOff';
import { useFormats } from '@src/i18n/LanguageScope';

import { CycleCounter } from '../../practice/setup/CycleCounter';
import {
  DriftOffNote,
  HapticOnlyChoice,
  SetupNotices,
  StartButton,
  Timings,
} from '../../practice/setup/SetupParts';
import { useSetup } from '../../practice/setup/useSetup';
import type { PhoneScreenProps } from '../../routes';

export const SetupScreen = ({ route }: PhoneScreenProps<'Setup'>): ReactNode => {
  const { t } = useTranslation();
  const { pattern } = route.params;
  const title = useFormats().patternName(pattern);
  const setup = useSetup(pattern);
  return (
    <PhonePage title={title} footer={<StartButton setup={setup} />}>
      <Card>
        <BreathLine phases={pattern.phases} width={250} height={110} hasTaps />
        <Timings setup={setup} />
      </Card>
      {!isDriftOff(pattern.id) && (
        <Card>
          <CycleCounter
            label={t('setup.cycles')}
            cycles={setup.plan.cycles}
            onChange={(cycles) => setup.choose({ cycles })}
          />
        </Card>
      )}
      <SetupNotices setup={setup} />
      <DriftOffNote setup={setup} />
      <HapticOnlyChoice setup={setup} />
    </PhonePage>
  );
};
