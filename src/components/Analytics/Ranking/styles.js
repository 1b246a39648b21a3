import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/theme';

export default StyleSheet.create({
  growing: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
  highlight: { flexDirection: 'row', flexGrow: 1 },
  // The rows of the list draw the table's card between them.
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  pinnedHeader: {
    position: 'absolute',
    width: '100%',
    backgroundColor: colors.canvas,
  },
  totalRow: { backgroundColor: colors.surfaceMuted },
  exclusionTitle: { backgroundColor: colors.neutralTint },
  nameCell: { justifyContent: 'center', minHeight: sizes.touchTarget },
  bar: { flex: 1, height: 12 },
});
