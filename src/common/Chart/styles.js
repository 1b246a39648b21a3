import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export default StyleSheet.create({
  frame: { flexGrow: 1 },
  axisLabel: { position: 'absolute' },
  cursorLayer: { flex: 1, pointerEvents: 'none' },
  tooltipAnchor: { position: 'absolute', top: 0 },
  unmeasured: { opacity: 0 },
  tooltip: {
    minWidth: 180,
    maxWidth: 300,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: colors.navy,
    borderRadius: radii.card,
  },
  tooltipLabel: { flexGrow: 1, marginRight: spacing.sm },
  legend: { flexShrink: 1, columnGap: spacing.lg, rowGap: spacing.xs },
});
