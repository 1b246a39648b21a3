import { StyleSheet } from 'react-native';
import { colors, radii } from '@/theme';

export default StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.bar,
    backgroundColor: colors.neutralTint,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.bar },
});
