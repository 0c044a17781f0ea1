import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@src/theme/ThemeScope';

import { ThemedText } from '../ui/ThemedText';

/** Values side by side, each over its name. */
export const Figures = ({ items }: { items: { name: string; value: string }[] }): ReactNode => {
  const { isWatch } = useTheme();
  return (
    <View style={styles.row}>
      {items.map(({ name, value }) => (
        <View key={name} accessible style={styles.item}>
          <ThemedText variant={isWatch ? 'heading' : 'title'} isCentred>
            {value}
          </ThemedText>
          <ThemedText variant="caption" isCentred>
            {name}
          </ThemedText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  item: { flex: 1 },
});
