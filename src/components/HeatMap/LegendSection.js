import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardSection, Column, HeatLegend, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { countDays } from '@/utils/dates';
import HeatFills from './HeatFills';
import styles, { HEAT_OPACITY } from './styles';

const SWATCH_SIZE = { width: 24, height: 14 };
const SWATCH_AREAS = [{ id: 'legend', rect: { x: 0, y: 0, w: 1, h: 1 } }];
const MIN_COMPACT_STEP = 10000;

export default function LegendSection({
  ranking: { measure, areas, scale, formatValue },
  range,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const isCompact =
    measure.startsWith('traffic') && scale.bounds[1] >= MIN_COMPACT_STEP;

  return (
    <CardSection style={isPhone ? styles.phoneLegend : styles.legend}>
      <Row wrap justify={isPhone ? 'center' : 'space-between'}>
        {!isPhone && (
          <Column>
            <Text variant="small" weight="medium">
              {t(`heatMap.measures.${measure}.legend`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('heatMap.dayCount', { count: countDays(range) })}
            </Text>
          </Column>
        )}
        <HeatLegend
          scale={scale}
          opacity={HEAT_OPACITY}
          formatValue={isCompact ? format.compact : formatValue}
          style={styles.scale}
        />
        {areas.some(area => area.value === null) && (
          <Row gap={6}>
            <View style={SWATCH_SIZE}>
              <HeatFills stackedAreas={SWATCH_AREAS} {...SWATCH_SIZE} />
            </View>
            <Text variant="caption" color="textMuted">
              {t('heatMap.noValue')}
            </Text>
          </Row>
        )}
      </Row>
    </CardSection>
  );
}
