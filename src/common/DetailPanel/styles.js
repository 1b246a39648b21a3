import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';

export default StyleSheet.create({
  sidePanel: {
    maxWidth: '58%',
    backgroundColor: colors.surface,
    borderLeftColor: colors.border,
    borderLeftWidth: 1,
  },
  header: { paddingBottom: spacing.lg },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1 },
  summary: { paddingBottom: spacing.lg },
  body: { flexGrow: 1, gap: spacing.lg },
});
