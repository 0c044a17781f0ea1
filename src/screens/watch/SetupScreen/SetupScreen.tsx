import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WatchPage } from '@src/components/layout/WatchPage';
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
import type { WatchScreenProps } from '../../routes';
import { useCrownCycles } from './useCrownCycles';

export const SetupScreen = ({ route: { params } }: WatchScreenProps<'Setup'>): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const setup = useSetup(params.pattern);
  const [hasCrown, setHasCrown] = useState(false);
  const setCycles = (cycles: number): void => setup.choose({ cycles });
  useCrownCycles(hasCrown, setup.plan.cycles, setCycles);

  return (
    <WatchPage title={formats.patternName(params.pattern)} isCrownTaken={hasCrown} hasBack>
      <Timings setup={setup} />
      {!isDriftOff(params.pattern.id) && (
        <CycleCounter
          label={t('setup.cycles')}
          cycles={setup.plan.cycles}
          onChange={setCycles}
          crown={{ isOn: hasCrown, toggle: () => setHasCrown(!hasCrown) }}
        />
      )}
      <SetupNotices setup={setup} />
      <StartButton setup={setup} />
      <DriftOffNote setup={setup} />
      <HapticOnlyChoice setup={setup} />
    </WatchPage>
  );
};
