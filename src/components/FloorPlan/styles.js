import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between' },
  cardButton: { flexBasis: 200, flexGrow: 1 },
  plan: { position: 'absolute' },
});
