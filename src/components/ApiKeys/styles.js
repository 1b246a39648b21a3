import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export default StyleSheet.create({
  cellText: { flexShrink: 1 },
  valueCard: { padding: spacing.xs, paddingLeft: spacing.md },
});
