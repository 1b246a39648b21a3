import { StyleSheet } from 'react-native';
import {
  colors,
  fontFamilies,
  radii,
  sizes,
  spacing,
  typography,
} from '@/theme';

export default StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 13,
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  focusedBox: {
    paddingHorizontal: 12,
    borderColor: colors.navy,
    borderWidth: 2,
  },
  invalidBox: {
    paddingHorizontal: 12,
    borderColor: colors.negative,
    borderWidth: 2,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  value: { flexGrow: 1, flexShrink: 1 },
  trailingButton: { marginRight: -spacing.md, marginVertical: -1 },
  rangeField: { flex: 1, minWidth: 0 },
  searchBox: {
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderColor: colors.border,
  },
  searchInput: { fontSize: typography.small.fontSize },
  invisiblePicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
  },
  wheel: { alignSelf: 'stretch' },
  wheelItem: { color: colors.text },
});
