import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

export default StyleSheet.create({
  track: {
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    padding: 3,
    backgroundColor: colors.segmentTrack,
    borderRadius: radii.control,
  },
  navigationTrack: {
    minHeight: sizes.control,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  },
  wrappingTrack: { flexWrap: 'wrap', alignContent: 'stretch' },
  segment: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: 9,
  },
  narrowSegment: { paddingHorizontal: 10 },
  selectedSegment: { backgroundColor: colors.surface, ...shadows.segment },
  selectedNavigationSegment: { backgroundColor: colors.navy },
  label: { flexShrink: 1 },
});
