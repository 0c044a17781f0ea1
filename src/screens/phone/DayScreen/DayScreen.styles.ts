import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  plot: { alignItems: 'center', gap: 4, paddingVertical: 12 },
});
