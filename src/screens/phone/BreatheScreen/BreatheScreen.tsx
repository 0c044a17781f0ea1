import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, SectionTitle } from '@src/components/layout/Card';
import { PhonePage } from '@src/components/layout/PhonePage';
import { Loaded } from '@src/components/ui/Loaded';
import { Notice } from '@src/components/ui/Notice';
import { PillButton, RoundButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { Pattern } from '@src/core/patterns/pattern';
import { useHealthAccess, useHealthRequest } from '@src/data/health';
import { useOwnPatterns } from '@src/data/store';

import { BedtimeBadge } from '../../practice/choose/BedtimeBadge';
import { LessonOffer } from '../../practice/choose/LessonOffer';
import { PatternRow } from '../../practice/choose/PatternRow';
import { SuggestionCard } from '../../practice/choose/SuggestionCard';
import { usePatternMenu } from '../../practice/choose/usePatternMenu';
import type { PhoneScreenProps } from '../../routes';
import { styles } from './BreatheScreen.styles';

export const BreatheScreen = ({ navigation }: PhoneScreenProps<'Breathe'>): ReactNode => {
  const { t } = useTranslation();
  const { suggestion, isBedtimeNow, builtIns } = usePatternMenu();
  const ownPatterns = useOwnPatterns();
  const { data: access } = useHealthAccess();
  const requestHealth = useHealthRequest();
  const choose = (pattern: Pattern): void => navigation.navigate('Setup', { pattern });

  return (
    <PhonePage
      title={t('breathe.title')}
      actions={
        isBedtimeNow && (
          <View style={styles.aside}>
            <BedtimeBadge />
          </View>
        )
      }
    >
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
      <SectionTitle title={t('editor.yours')} />
      {ownPatterns.data?.length === 0 && (
        <ThemedText tone="inkSoft" style={styles.aside}>
          {t('editor.yoursEmpty')}
        </ThemedText>
      )}
      <Loaded query={ownPatterns}>
        {(patterns) =>
          patterns.map((pattern) => (
            <Row key={pattern.id}>
              <View style={styles.fill}>
                <PatternRow pattern={pattern} onChoose={choose} />
              </View>
              <RoundButton
                glyph="edit-2"
                label={t('editor.editNamed', { name: pattern.name })}
                onPress={() => navigation.navigate('PatternEditor', { pattern })}
              />
            </Row>
          ))
        }
      </Loaded>
      <PillButton
        glyph="plus"
        label={t('editor.new')}
        onPress={() => navigation.navigate('PatternEditor', {})}
      />
    </PhonePage>
  );
};
