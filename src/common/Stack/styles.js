import { StyleSheet } from 'react-native';
import { colors } from '@/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  verticalDivider: {
    width: 1,
    alignSelf: 'stretch',
    backgroundColor: colors.border,
  },
});
