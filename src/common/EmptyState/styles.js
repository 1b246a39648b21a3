import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  texts: { width: '100%', maxWidth: 400 },
});
