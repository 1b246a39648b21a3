import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export default StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  flush: { overflow: 'hidden' },
  inset: { backgroundColor: colors.surfaceMuted },
  header: { rowGap: spacing.xs },
  titles: { flexShrink: 1 },
});
