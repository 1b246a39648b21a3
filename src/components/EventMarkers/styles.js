import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';

export default StyleSheet.create({
  band: {
    position: 'absolute',
    minWidth: 2,
    backgroundColor: colors.eventBand,
  },
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    marginTop: -sizes.touchTarget / 2,
  },
  pill: {
    maxWidth: '100%',
    padding: 5,
    backgroundColor: colors.surface,
    borderColor: colors.buttonBorder,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  labelledPill: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
