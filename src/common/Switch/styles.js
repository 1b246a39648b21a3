import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/theme';

export default StyleSheet.create({
  target: {
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  disabled: { opacity: 0.5 },
  track: {
    padding: 3,
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
  },
});
