import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  storeLink: { flexGrow: 1 },
  phoneStoreLink: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  dateStepper: { minWidth: 240 },
  comparisonNote: { flexShrink: 1 },
  wideCards: { flexGrow: 1 },
  stackedCards: { flexDirection: 'column' },
});
