import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/theme';

export default StyleSheet.create({
  panel: { width: sizes.detailPanel, maxWidth: '33%' },
  row: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  selectedRow: { backgroundColor: colors.primaryTint },
  rowTitle: { flex: 1 },
});
