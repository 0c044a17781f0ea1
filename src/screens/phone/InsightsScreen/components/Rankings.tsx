import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Row } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import { ThemedText } from '@src/components/ui/ThemedText';
import { signedBpm } from '@src/core/heart/bpm';
import type { Insights } from '@src/core/insights/insights';
import type { PatternTotals } from '@src/core/insights/totals';
import { meanOf } from '@src/core/insights/verdict';
import { CALM_RATINGS } from '@src/core/session/session';
import { useFormats } from '@src/i18n/LanguageScope';

import { ChangeDots } from './ChangeDots';

interface RankedProps {
  pattern: PatternTotals;
  count: string;
  value: string;
  children?: ReactNode;
}

const Ranked = ({ pattern, count, value, children }: RankedProps): ReactNode => {
  const formats = useFormats();
  // The timings tell apart the entries of one pattern that has been edited.
  const timings = pattern.customPattern && formats.timings(pattern.customPattern.phases);
  return (
    <View role="listitem" style={styles.entry}>
      <Row>
        <Titled
          title={formats.practisedName(pattern)}
          caption={timings ? `${count}\n${timings}` : count}
        />
        <View>
          <ThemedText variant="heading" tone="accent">
            {value}
          </ThemedText>
        </View>
      </Row>
      {children}
    </View>
  );
};

export const HeartRanking = ({
  insights: { ranking, nearest },
}: {
  insights: Insights;
}): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const title = t('insights.ranking');

  if (ranking.length === 0) {
    return (
      <Card title={title}>
        <ThemedText>{t('insights.noneRanked')}</ThemedText>
        {nearest.map(({ pattern, needed }) => (
          <ThemedText key={pattern.key} tone="inkSoft">
            {t('insights.needs', { name: formats.practisedName(pattern), count: needed })}
          </ThemedText>
        ))}
      </Card>
    );
  }

  const drawn = ranking.flatMap((pattern) => [...pattern.latestChanges, meanOf(pattern.changes)]);
  const domain: [number, number] = [Math.min(-5, ...drawn), Math.max(5, ...drawn)];
  return (
    <Card title={title}>
      <View role="list" aria-label={title} style={styles.list}>
        {ranking.map((pattern) => (
          <Ranked
            key={pattern.key}
            pattern={pattern}
            count={t('units.sessions', { count: pattern.changes.count })}
            value={t('units.bpm', { bpm: signedBpm(meanOf(pattern.changes)) })}
          >
            {pattern.evidence.count === 0 ? (
              <ThemedText variant="caption">{t('heart.tooShort')}</ThemedText>
            ) : (
              <ChangeDots pattern={pattern} domain={domain} />
            )}
          </Ranked>
        ))}
      </View>
      <ThemedText variant="caption">{t('insights.dotsHint')}</ThemedText>
    </Card>
  );
};

export const CalmRanking = ({ insights: { calmRanking } }: { insights: Insights }): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const title = t('insights.calmRanking');
  return (
    <Card title={title}>
      {calmRanking.length === 0 ? (
        <ThemedText tone="inkSoft">{t('insights.calmEmpty')}</ThemedText>
      ) : (
        <View role="list" aria-label={title} style={styles.list}>
          {calmRanking.map((pattern) => (
            <Ranked
              key={pattern.key}
              pattern={pattern}
              count={t('insights.ratings', { count: pattern.ratings.count })}
              value={t('units.partOf', {
                part: formats.number(Math.round(meanOf(pattern.ratings) * 10) / 10),
                whole: CALM_RATINGS.length,
              })}
            />
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ list: { gap: 16 }, entry: { gap: 4 } });
