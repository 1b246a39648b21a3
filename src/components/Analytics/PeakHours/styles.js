import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  sideColumn: { width: 344 },
  title: { justifyContent: 'center' },
  columnTitle: { flex: 1, alignItems: 'center' },
  rowTitle: { width: 40 },
  hourTitleRow: { flexDirection: 'row', paddingBottom: spacing.xs },
  hourTitleColumn: { paddingRight: spacing.xs },
  weekdayRow: { flexDirection: 'row', height: 40 },
  cell: {
    position: 'absolute',
    inset: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
  },
  closedCell: { backgroundColor: colors.canvas },
  cellRank: { position: 'absolute', top: -4, right: -2 },
  lostHour: {
    flexDirection: 'row',
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  formula: {
    backgroundColor: colors.surfaceMuted,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
