import { StyleSheet } from 'react-native';
import { colors, radii } from '@/theme';

export default StyleSheet.create({
  cursorLine: {
    position: 'absolute',
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.navy,
  },
  dot: {
    position: 'absolute',
    width: 14,
    height: 14,
    margin: -7,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  currentDot: { backgroundColor: colors.brand },
  comparisonDot: { backgroundColor: colors.comparison, borderWidth: 3 },
});
