import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  date: { flex: 3 },
  time: { flex: 2 },
});
