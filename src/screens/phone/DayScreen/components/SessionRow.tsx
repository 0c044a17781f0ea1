import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import { Glyph } from '@src/components/ui/Glyph';
import { ThemedText } from '@src/components/ui/ThemedText';
import { signedBpm } from '@src/core/heart/bpm';
import { measuredChange } from '@src/core/heart/heartSummary';
import type { Session } from '@src/core/session/session';
import { useFormats } from '@src/i18n/LanguageScope';

export const SessionRow = ({
  session,
  onPress,
}: {
  session: Session;
  onPress: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const name = formats.practisedName(session);
  const facts = [formats.startTime(session), formats.duration(session.activeSeconds)];
  const measured = measuredChange(session);
  const change = measured === null ? null : t('units.bpm', { bpm: signedBpm(measured) });

  return (
    <RowCard label={[name, ...facts, change].filter(Boolean).join(', ')} onPress={onPress}>
      <Titled title={name} caption={facts.join(' · ')} />
      {change && (
        <View>
          <ThemedText variant="heading" tone="accent">
            {change}
          </ThemedText>
        </View>
      )}
      <Glyph name="chevron-right" tone="inkSoft" />
    </RowCard>
  );
};
