import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export default StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  fileName: { flex: 1 },
  closeButton: { marginRight: -spacing.md },
});
