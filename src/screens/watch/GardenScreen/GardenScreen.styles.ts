import { StyleSheet } from 'react-native';

// The week and its total fill the first screen, and the hint starts below it.
export const styles = StyleSheet.create({ beds: { marginTop: -6, marginBottom: '20%' } });
