import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';

export default StyleSheet.create({
  halfField: { flexBasis: 220, flexGrow: 1, minWidth: 0 },
  dayRow: {
    rowGap: 0,
    paddingVertical: spacing.md,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  dayStatus: { flexBasis: 230, flexGrow: 1 },
  weekday: { flexGrow: 1 },
  switchLabel: { minWidth: 56 },
  dayHours: { flexBasis: 264, flexGrow: 8 },
  timeField: { flex: 1, minWidth: 0 },
  closedDay: {
    justifyContent: 'center',
    minHeight: sizes.control,
    backgroundColor: colors.canvas,
    borderRadius: radii.control,
  },
});
