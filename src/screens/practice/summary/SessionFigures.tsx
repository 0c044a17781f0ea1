import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sparkline } from '@src/components/drawings/Sparkline';
import { Figures } from '@src/components/layout/Figures';
import { ThemedText } from '@src/components/ui/ThemedText';
import { signedBpm, wholeBpm } from '@src/core/heart/bpm';
import { measuredChange } from '@src/core/heart/heartSummary';
import type { Session, SessionRecord } from '@src/core/session/session';
import { useFormats } from '@src/i18n/LanguageScope';
import { useTheme } from '@src/theme/ThemeScope';

export const HeartFigures = ({
  record: { session, samples },
}: {
  record: SessionRecord;
}): ReactNode => {
  const { t } = useTranslation();
  const { isWatch } = useTheme();
  const { heart, hrStart, hrEnd } = session;
  const change = measuredChange(session);
  const hasSparkline = heart === 'measured' || heart === 'tooShort';
  const ends = [
    { name: t('heart.start'), bpm: hrStart },
    { name: t('heart.end'), bpm: hrEnd },
  ].flatMap(({ name, bpm }) => (bpm === null ? [] : [{ name, value: String(wholeBpm(bpm)) }]));

  return (
    <>
      {change === null ? (
        <ThemedText tone="inkSoft" isCentred>
          {t(`heart.${heart === 'measured' ? 'gaps' : heart}`)}
        </ThemedText>
      ) : (
        <ThemedText variant="figure" tone="accent" isCentred>
          {t('units.bpm', { bpm: signedBpm(change) })}
        </ThemedText>
      )}
      {hasSparkline && <Sparkline samples={samples} height={isWatch ? 40 : 140} />}
      {hasSparkline && <Figures items={ends} />}
    </>
  );
};

export const LengthFigures = ({ session }: { session: Session }): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const cycles = t('units.partOf', { part: session.completedCycles, whole: session.plannedCycles });
  return (
    <Figures
      items={[
        { name: t('summary.duration'), value: formats.duration(session.activeSeconds) },
        { name: t('summary.cycles'), value: cycles },
      ]}
    />
  );
};
