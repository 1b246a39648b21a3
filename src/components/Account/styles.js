import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  columns: { flexDirection: 'row' },
  detailValue: { flex: 1 },
  detailLabel: { maxWidth: '55%' },
});
