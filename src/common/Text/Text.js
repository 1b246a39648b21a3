import { Text as NativeText } from 'react-native';
import { colors, fontFamilies, MAX_FONT_SCALE, typography } from '@/theme';

/** `variant`, `color` and `weight` are keys of `typography`, `colors` and `fontFamilies`. */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
