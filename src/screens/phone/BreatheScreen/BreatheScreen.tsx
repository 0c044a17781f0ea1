import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@src/components/layout/Card';
import { PhonePage } from '@src/components/layout/PhonePage';
import { Notice } from '@src/components/ui/Notice';
import type { Pattern } from '@src/core/patterns/pattern';
import { useHealthAccess, useHealthRequest } from '@src/data/health';

import { BedtimeBadge } from '../../practice/choose/BedtimeBadge';
import { LessonOffer } from '../../practice/choose/LessonOffer';
import { PatternRow } from '../../practice/choose/PatternRow';
import { SuggestionCard } from '../../practice/choose/SuggestionCard';
import { usePatternMenu } from '../../practice/choose/usePatternMenu';
import type { PhoneScreenProps } from '../../routes';
import { OwnPatterns } from '../OwnPatterns';

export const BreatheScreen = ({ navigation }: PhoneScreenProps<'Breathe'>): ReactNode => {
  const { t } = useTranslation();
  const { suggestion, isBedtimeNow, builtIns } = usePatternMenu();
  const { data: access } = useHealthAccess();
  const requestHealth = useHealthRequest();
  const choose = (pattern: Pattern): void => navigation.navigate('Setup', { pattern });

  return (
    <PhonePage title={t('breathe.title')}>
      {isBedtimeNow && <BedtimeBadge />}
      <SuggestionCard suggestion={suggestion} onChoose={choose} />
      {access === 'notAsked' && (
        <Notice
          text={t('breathe.healthOffer')}
          action={{ label: t('settings.health.allow'), onPress: () => void requestHealth() }}
        />
      )}
      <LessonOffer onOpen={() => navigation.navigate('Lesson')} />
      <SectionTitle title={t('home.patterns')} />
      {builtIns.map((pattern) => (
        <PatternRow key={pattern.id} pattern={pattern} onChoose={choose} />
      ))}
      <OwnPatterns />
    </PhonePage>
  );
};
