import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Row } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import { Glyph } from '@src/components/ui/Glyph';
import { ThemedText } from '@src/components/ui/ThemedText';
import { LADDER_RULES, type Ladder } from '@src/core/ladder/ladder';
import { themedStyles } from '@src/theme/themedStyles';

export const LadderPath = ({ ladder }: { ladder: Ladder }): ReactNode => {
  const styles = useStyles();
  const { t } = useTranslation();
  const needed = LADDER_RULES.daysToEarn;
  return (
    <Card title={t('ladder.title')}>
      {ladder.steps.map(({ id, days, isEarned }) => {
        const isCurrent = id === ladder.current;
        const progress = isEarned ? t('ladder.earned') : t('ladder.days', { days, needed });
        const open = isCurrent ? 'disc' : 'circle';
        return (
          <Row key={id}>
            <Glyph
              name={isEarned ? 'check-circle' : open}
              tone={isEarned || isCurrent ? 'accent' : 'inkSoft'}
            />
            <Titled
              title={t(`patterns.${id}.name`)}
              caption={isCurrent ? `${t('ladder.current')} · ${progress}` : progress}
            />
            <View aria-hidden style={styles.stones}>
              {Array.from({ length: needed }, (_, index) => (
                <View key={index} style={[styles.stone, index < days && styles.reached]} />
              ))}
            </View>
          </Row>
        );
      })}
      <ThemedText variant="caption">{t('ladder.hint')}</ThemedText>
    </Card>
  );
};

const useStyles = themedStyles(({ palette }) => ({
  stones: { flexDirection: 'row', gap: 4 },
  stone: { width: 10, height: 10, borderRadius: 5, backgroundColor: palette.line },
  reached: { backgroundColor: palette.accent },
}));
