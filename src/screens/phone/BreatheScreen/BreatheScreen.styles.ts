import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  aside: { marginLeft: 6, marginRight: 12 },
  fill: { flex: 1 },
});
