import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';

const DATE_ROW_HEIGHT = 20;

export default StyleSheet.create({
  editButton: { flexGrow: 1 },
  storeNames: { width: '100%' },
  tile: {
    flexGrow: 1,
    flexBasis: 220,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  day: {
    position: 'absolute',
    bottom: -DATE_ROW_HEIGHT,
    justifyContent: 'flex-end',
  },
  laterDay: { borderLeftColor: colors.border, borderLeftWidth: 1 },
  hourlyLegend: { marginTop: DATE_ROW_HEIGHT },
});
