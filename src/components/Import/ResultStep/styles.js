import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export default StyleSheet.create({
  progressContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  progress: { width: '100%', maxWidth: 360 },
  barSegment: { minWidth: 8, height: 8, borderRadius: radii.bar },
  acceptedSegment: { backgroundColor: colors.positive },
  rejectedSegment: { backgroundColor: colors.negative },
  unsavedSegment: { backgroundColor: colors.buttonBorder },
  shrinking: { flexShrink: 1 },
});
