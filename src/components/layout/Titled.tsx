import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../ui/ThemedText';

/** The words of a row. They take whatever width its other parts leave. */
export const Titled = ({ title, caption }: { title: string; caption?: string }): ReactNode => (
  <View style={styles.words}>
    <ThemedText variant="heading">{title}</ThemedText>
    {caption !== undefined && <ThemedText variant="caption">{caption}</ThemedText>}
  </View>
);

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, gap: 1 } });
