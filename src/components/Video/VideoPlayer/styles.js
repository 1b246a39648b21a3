import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';

export default StyleSheet.create({
  shrink: { flexShrink: 1 },
  player: {
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.navy,
    overflow: 'hidden',
  },
  widePlayer: { flexGrow: 1 },
  viewport: { justifyContent: 'center' },
  wideViewport: { flexGrow: 1, minHeight: 280 },
  narrowViewport: { aspectRatio: 16 / 9 },
  overlay: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
  },
  overlayLabel: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.label,
    backgroundColor: colors.navy,
  },
  failure: { padding: spacing.xxxl },
  controls: { paddingHorizontal: 10, paddingVertical: spacing.sm },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  playButton: { backgroundColor: colors.primary },
  seekRow: { paddingHorizontal: 10 },
  positionText: { minWidth: 30 },
  seekBar: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: 4,
    borderRadius: radii.bar,
    backgroundColor: colors.textMuted,
  },
  playedTrack: { position: 'absolute', backgroundColor: colors.brand },
  marker: {
    position: 'absolute',
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.onNavyMuted,
  },
  thumb: {
    position: 'absolute',
    width: 16,
    height: 16,
    marginLeft: -8,
    borderRadius: radii.pill,
    backgroundColor: colors.onNavy,
  },
});
