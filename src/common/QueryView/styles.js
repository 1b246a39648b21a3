import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  content: { flexGrow: 1 },
  dimmed: { opacity: 0.5 },
  clipped: { overflow: 'hidden' },
});
