import { StyleSheet } from 'react-native';
import { radii, spacing } from '@/theme';

export default StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
