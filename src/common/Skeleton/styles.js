import { StyleSheet } from 'react-native';
import { colors, radii } from '@/theme';

export default StyleSheet.create({
  block: { backgroundColor: colors.skeleton, borderRadius: radii.cell },
  fill: { flexGrow: 1, minHeight: 160 },
  growingCard: { flexGrow: 1 },
});
