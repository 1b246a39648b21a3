import { StyleSheet } from 'react-native';
import { colors } from '@/theme';

export default StyleSheet.create({
  cursor: { position: 'absolute', backgroundColor: colors.navy, opacity: 0.05 },
});
