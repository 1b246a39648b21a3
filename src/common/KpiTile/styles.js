import { StyleSheet } from 'react-native';
import { colors, radii } from '@/theme';

export default StyleSheet.create({
  label: { flexShrink: 1 },
  comparison: { columnGap: 6, rowGap: 0 },
  tile: {
    flex: 1,
    minWidth: 0,
    padding: 13,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  selectedTile: { padding: 12, borderColor: colors.primary, borderWidth: 2 },
  joinedGrid: {
    backgroundColor: colors.border,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  cell: { flex: 1, minWidth: 0, padding: 10, backgroundColor: colors.surface },
  selectedCell: { backgroundColor: colors.primaryTint },
});
