import chunk from 'lodash/chunk';
import { View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { METRICS } from '@/utils/metrics';
import { Column, Row } from '../Stack/Stack';
import Touchable from '../Touchable/Touchable';
import Kpi from './Kpi';
import styles from './styles';

function KpiTile({ onPress, ...kpiProps }) {
  const { isPhone } = useBreakpoint();
  const { isSelected } = kpiProps;
  const style = isPhone
    ? [styles.cell, isSelected && styles.selectedCell]
    : [styles.tile, isSelected && styles.selectedTile];
  const kpi = isPhone ? (
    <Kpi {...kpiProps} variant="heading" priorValue={null} />
  ) : (
    <Kpi {...kpiProps} hasIcon />
  );

  return onPress ? (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={style}
      onPress={onPress}
    >
      {kpi}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {kpi}
    </View>
  );
}

/** The six metrics as tiles. `getChange(metric)` gives each change; `onSelect` makes them selectable. */
export default function KpiGrid({
  totals,
  priorTotals,
  currency,
  getChange,
  selectedMetric,
  onSelect,
}) {
  const { isPhone, isWide, cardGap } = useBreakpoint();
  const gap = isPhone ? 1 : cardGap;

  return (
    <Column gap={gap} style={isPhone && styles.joinedGrid}>
      {chunk(METRICS, isWide ? 6 : 3).map(metrics => (
        <Row key={metrics[0]} gap={gap} align="stretch">
          {metrics.map(metric => (
            <KpiTile
              key={metric}
              metric={metric}
              value={totals[metric]}
              priorValue={priorTotals?.[metric]}
              currency={currency}
              change={getChange(metric)}
              isSelected={metric === selectedMetric}
              onPress={onSelect && (() => onSelect(metric))}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
