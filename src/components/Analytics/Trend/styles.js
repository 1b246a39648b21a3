import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  chartCard: { flexGrow: 1 },
  total: { columnGap: spacing.md, rowGap: 0 },
  wideDriversCard: { flexDirection: 'row', gap: spacing.xl },
  explanation: { width: 276 },
  sentences: { flexGrow: 1 },
  waterfall: { justifyContent: 'space-between' },
  step: { paddingVertical: spacing.sm },
  totalStep: { borderTopColor: colors.border, borderTopWidth: 1 },
  labelColumns: { width: 420 },
  titleColumn: { width: 136 },
  changeColumn: { width: 76 },
  amountColumn: { width: 120 },
  barColumn: { flex: 1, height: 20 },
  barLine: { height: 10 },
  zeroLine: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 1,
    backgroundColor: colors.buttonBorder,
  },
  bar: {
    position: 'absolute',
    height: '100%',
    minWidth: 2,
    borderRadius: radii.bar,
  },
});
