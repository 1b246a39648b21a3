import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export default StyleSheet.create({
  shortcuts: { gap: spacing.sm },
});
