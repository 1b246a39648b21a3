import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

const CORNER_HANDLE_SIZE = 16;
const coverParent = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
};
const centerContent = { alignItems: 'center', justifyContent: 'center' };

export default StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  shrink: { flexShrink: 1 },
  toolbarButton: { minHeight: sizes.touchTarget },

  // The padding shows the handles of an area at the plan's edge.
  canvasMargin: { padding: CORNER_HANDLE_SIZE / 2, overflow: 'hidden' },
  canvas: coverParent,
  canvasFooter: {
    paddingVertical: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  outline: { position: 'absolute', borderRadius: radii.bar, borderWidth: 1.5 },
  outlineFill: { ...coverParent, opacity: 0.1 },
  labelBox: { position: 'absolute', ...centerContent },
  label: {
    maxWidth: '94%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    backgroundColor: colors.surface,
    borderRadius: radii.label,
    ...shadows.segment,
  },

  selectionLayer: { ...coverParent, pointerEvents: 'none' },
  selection: { position: 'absolute', ...centerContent },
  selectionFill: {
    ...coverParent,
    backgroundColor: colors.brand,
    opacity: 0.22,
  },
  selectionBorder: {
    ...coverParent,
    borderColor: colors.primary,
    borderWidth: 2.5,
  },
  moveHandle: {
    position: 'absolute',
    ...centerContent,
    width: 30,
    height: 30,
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
  },
  cornerHandle: {
    position: 'absolute',
    width: CORNER_HANDLE_SIZE,
    height: CORNER_HANDLE_SIZE,
    margin: -CORNER_HANDLE_SIZE / 2,
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    borderWidth: 2.5,
  },
  guide: {
    position: 'absolute',
    top: 0,
    left: 0,
    backgroundColor: colors.brand,
  },
  verticalGuide: { width: 1, height: '100%' },
  horizontalGuide: { width: '100%', height: 1 },
  sizeText: { flexShrink: 0 },
  sizeLabel: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: 280,
    paddingHorizontal: 10,
    paddingVertical: 6,
    backgroundColor: colors.navy,
    borderRadius: radii.label,
  },

  zoomControl: {
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  zoomValue: { minWidth: 40 },

  // With the keyboard open, the plan gives up its height before the panel does.
  phonePanel: { flexBasis: 280, flexShrink: 1 },
  tabletPanel: { flexBasis: 500, flexShrink: 1, maxHeight: '55%' },
  sidePanel: { width: '48%' },
  deleteButton: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: 0,
  },
  rectField: { flexBasis: 64, flexGrow: 1, minWidth: 0 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tileCell: { padding: spacing.xs },
  halfWidth: { width: '50%' },
  quarterWidth: { width: '25%' },
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  selectedTile: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
  },
});
