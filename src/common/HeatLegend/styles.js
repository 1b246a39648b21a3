import { StyleSheet } from 'react-native';
import { heatScale, radii } from '@/theme';

export default StyleSheet.create({
  legend: { width: 336, maxWidth: '100%' },
  // Half a label's width at each side centres the labels on the bounds.
  steps: { marginHorizontal: `${50 / (heatScale.length + 1)}%` },
  step: { flex: 1, height: 10, borderRadius: radii.bar },
  label: { flex: 1 },
});
