import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export default StyleSheet.create({
  wideSearch: { width: 240 },
  tableCard: { flex: 1 },
  shrinkingText: { flexShrink: 1 },
  inlineBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
