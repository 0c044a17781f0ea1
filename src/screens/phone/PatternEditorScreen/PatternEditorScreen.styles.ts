import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // Keeps its height while a field is half typed, so the form does not jump.
  drawing: { height: 72 },
  main: { flex: 1 },
});
