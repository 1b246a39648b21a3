import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export default StyleSheet.create({
  growing: { flexGrow: 1 },
  notes: { columnGap: spacing.xl, rowGap: spacing.sm },
  note: { maxWidth: '100%' },
  rank: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.neutralTint,
    borderRadius: radii.pill,
  },
  emphasizedRank: { backgroundColor: colors.navy },
});
