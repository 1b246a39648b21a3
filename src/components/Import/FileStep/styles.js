import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/theme';

export default StyleSheet.create({
  growing: { flexGrow: 1 },
  field: { flexGrow: 1, flexBasis: 260 },
  kindControl: { minHeight: sizes.control },
  filePanel: {
    flexGrow: 1,
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});
