import { useWindowDimensions, View } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { typography } from '@/theme';
import Text from '../Text/Text';

// Upper bounds of Poppins SemiBold's advance widths, in em.
const SEPARATOR_WIDTH = 0.27;
const WIDE_GLYPH_WIDTH = 1.05;
const GLYPH_WIDTH = 0.65;

function estimateWidthInEm(text) {
  const separatorCount = text.match(/[\s.,]/g)?.length ?? 0;
  const wideGlyphCount = text.match(/[%mMW—]/g)?.length ?? 0;
  const otherGlyphCount = text.length - separatorCount - wideGlyphCount;
  return (
    separatorCount * SEPARATOR_WIDTH +
    wideGlyphCount * WIDE_GLYPH_WIDTH +
    otherGlyphCount * GLYPH_WIDTH
  );
}

/** A figure that shrinks to its container's width, since a cut-off number would be misread. */
export default function FittedValue({ children: text, variant, color }) {
  const [size, onLayout] = useLayoutSize();
  const { fontScale } = useWindowDimensions();
  const fittingSize = size
    ? size.width / estimateWidthInEm(text) / fontScale
    : Infinity;
  const fontSize = Math.min(typography[variant].fontSize, fittingSize);
  return (
    <View onLayout={onLayout}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        style={{ fontSize }}
      >
        {text}
      </Text>
    </View>
  );
}
