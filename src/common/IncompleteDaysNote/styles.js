import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export default StyleSheet.create({
  button: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%' },
  note: { flexShrink: 1 },
  body: { flexShrink: 1, height: 440, paddingBottom: spacing.xl },
});
