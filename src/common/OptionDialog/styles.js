import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';

export default StyleSheet.create({
  searchableList: { flexShrink: 1, height: 520 },
  search: { marginHorizontal: spacing.md, marginTop: spacing.md },
  list: { padding: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  selectedOption: { backgroundColor: colors.primaryTint },
});
