import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Plant } from '@src/components/drawings/Plant';
import { RowCard, SectionTitle } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import { WatchPage } from '@src/components/layout/WatchPage';
import { Loaded } from '@src/components/ui/Loaded';
import { PillButton } from '@src/components/ui/PillButton';
import type { Pattern } from '@src/core/patterns/pattern';
import { useOwnPatterns } from '@src/data/store';
import { useSettings } from '@src/state/useRuntime';

import { BedtimeBadge } from '../../practice/choose/BedtimeBadge';
import { LessonOffer } from '../../practice/choose/LessonOffer';
import { PatternRow } from '../../practice/choose/PatternRow';
import { StorageNotices } from '../../practice/choose/StorageNotices';
import { SuggestionCard } from '../../practice/choose/SuggestionCard';
import { usePatternMenu } from '../../practice/choose/usePatternMenu';
import type { WatchScreenProps } from '../../routes';

export const HomeScreen = ({ navigation }: WatchScreenProps<'Home'>): ReactNode => {
  const { t } = useTranslation();
  const { suggestion, isBedtimeNow, builtIns } = usePatternMenu();
  const ownPatterns = useOwnPatterns();
  const { wasLessonOffered } = useSettings();

  const choose = (pattern: Pattern): void => navigation.navigate('Setup', { pattern });
  const openLesson = (): void => navigation.navigate('Lesson');
  const rows = (patterns: Pattern[]): ReactNode =>
    patterns.map((pattern) => <PatternRow key={pattern.id} pattern={pattern} onChoose={choose} />);

  return (
    <WatchPage title={t('common.appName')}>
      <StorageNotices />
      {isBedtimeNow && <BedtimeBadge />}
      <SuggestionCard suggestion={suggestion} onChoose={choose} />
      <RowCard label={t('garden.title')} onPress={() => navigation.navigate('Garden')}>
        <Plant stage={4} width={28} />
        <Titled title={t('garden.title')} />
      </RowCard>
      <LessonOffer onOpen={openLesson} />
      <SectionTitle title={t('home.patterns')} />
      {rows(builtIns)}
      <Loaded query={ownPatterns}>{rows}</Loaded>
      {wasLessonOffered && <PillButton label={t('lesson.title')} onPress={openLesson} />}
    </WatchPage>
  );
};
