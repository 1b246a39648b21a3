import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  fill: { flex: 1 },
  storeLink: { flexGrow: 1 },
  dateStepper: { minWidth: 240 },
  comparisonNote: { flexShrink: 1 },
  wideCards: { flexGrow: 1 },
  stackedCards: { flexDirection: 'column' },
});
