import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  tabletToolbar: { flexDirection: 'row-reverse', gap: spacing.lg },
  chips: { gap: spacing.sm },
  timeField: { flex: 2 },
  receiptsLink: { marginRight: spacing.md },
  clipRows: { flexGrow: 1 },
  clipRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radii.card,
  },
  selectedClipRow: { backgroundColor: colors.primaryTint },
  clipTile: {
    width: 72,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.label,
    backgroundColor: colors.neutralTint,
  },
  selectedClipTile: { backgroundColor: colors.navy },
  timeline: { marginTop: spacing.xs },
  timelineTrack: {
    height: 24,
    borderRadius: radii.cell,
    backgroundColor: colors.neutralTint,
    overflow: 'hidden',
  },
  timelineSpan: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    minWidth: 6,
    borderRadius: 2,
    backgroundColor: colors.comparison,
  },
  selectedTimelineSpan: {
    top: 0,
    bottom: 0,
    zIndex: 1,
    backgroundColor: colors.brand,
  },
  innerHourLabel: { flex: 2 },
});
