import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export default StyleSheet.create({
  // The basis matches the padding of the chart's card, which makes the two equally wide.
  wideCard: { flexBasis: 2 * spacing.xl, flexGrow: 1 },
  scrollingTable: { height: 500 },
  nameCell: { rowGap: 0 },
  name: { flexShrink: 1 },
  bar: { flex: 1, marginLeft: spacing.sm },
  conversion: { minWidth: 42 },
  footer: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
