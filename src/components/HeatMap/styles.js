import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

export const HEAT_OPACITY = 0.7;

export default StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },

  wideCard: { flexGrow: 1, minHeight: 420 },
  planMargin: { padding: spacing.xs },
  plan: { position: 'absolute' },
  fills: { position: 'absolute', opacity: HEAT_OPACITY, pointerEvents: 'none' },
  areaButton: { position: 'absolute', borderRadius: radii.bar, borderWidth: 1 },
  selectedAreaButton: { borderColor: colors.navy, borderWidth: 3 },
  labelBox: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: 3,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.label,
    ...shadows.segment,
  },
  wideLabel: { paddingHorizontal: spacing.sm },
  rankLabel: {
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
  },
  selectedLabel: { backgroundColor: colors.navy },

  legend: {
    paddingVertical: spacing.md,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  phoneLegend: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  scale: { width: 380 },

  rankingHeader: { rowGap: 0, paddingRight: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  rank: { minWidth: 24 },
  bar: { width: '24%' },
  value: { minWidth: 56 },

  figures: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  dwellFigure: { flex: 1.2 },
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    ...shadows.bottomSheet,
  },
});
