import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';

export default StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  scrollContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  header: { minHeight: 52 },
  title: { flexShrink: 1 },
  phoneBackButton: { marginLeft: -spacing.md },
  accountButton: { padding: spacing.xxs },
  toolbar: { flexGrow: 0, flexShrink: 0 },
  toolbarContent: { flexGrow: 1, alignItems: 'center', gap: spacing.sm },
});
