import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@src/components/ui/Glyph';
import { ThemedText } from '@src/components/ui/ThemedText';

export const BedtimeBadge = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <Glyph name="moon" tone="accent" />
      <ThemedText variant="heading" tone="accent">
        {t('home.bedtime')}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
});
