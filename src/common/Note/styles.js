import { StyleSheet } from 'react-native';
import { radii, spacing } from '@/theme';

export default StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radii.control },
  text: { flexShrink: 1 },
});
