import { View } from 'react-native';
import { Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { colors, MAX_COMPACT_FONT_SCALE } from '@/theme';
import RankBadge from '../RankBadge';
import { formatWeekHour } from './formatWeekHour';
import styles from './styles';

const COLORS_WITHOUT_DATA = {
  backgroundColor: colors.surfaceMuted,
  color: 'textMuted',
};

/** Text in the grid, whose seven weekdays leave room for only a little scaling. */
export function GridText(props) {
  const { isPhone } = useBreakpoint();
  return (
    <Text
      adjustsFontSizeToFit
      variant={isPhone ? 'micro' : 'caption'}
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...props}
    />
  );
}

/** `lossRank` is the hour's position among those that lose most sales, or 0. */
export default function HeatCell({
  cell,
  text,
  heatColors: { backgroundColor, color } = COLORS_WITHOUT_DATA,
  lossRank,
}) {
  const format = useFormat();
  return (
    <View
      accessible
      aria-label={`${formatWeekHour(cell, format)}: ${text}`}
      style={[styles.cell, { backgroundColor }]}
    >
      <GridText weight="medium" color={color}>
        {text}
      </GridText>
      {lossRank > 0 && (
        <RankBadge
          isEmphasized
          rank={lossRank}
          size={15}
          style={styles.cellRank}
        />
      )}
    </View>
  );
}
