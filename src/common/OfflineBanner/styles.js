import { StyleSheet } from 'react-native';
import { colors } from '@/theme';

export default StyleSheet.create({
  banner: { paddingVertical: 10, backgroundColor: colors.warningTint },
});
