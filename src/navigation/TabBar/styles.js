import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';

export default StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.navy,
  },
  rail: { backgroundColor: colors.navy },
  railContent: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    width: sizes.rail,
    paddingBottom: spacing.lg,
  },
  logo: { paddingTop: 26, paddingBottom: spacing.xl },
  railDivider: { width: 56, height: 1, backgroundColor: colors.navyRaised },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedTab: { backgroundColor: colors.primary },
  barTab: { flex: 1, height: sizes.tabBar - 10, marginVertical: 5 },
  railTab: { gap: spacing.xs, width: 76, height: 68 },
});
