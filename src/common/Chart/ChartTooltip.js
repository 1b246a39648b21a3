import DeltaLabel from '../DeltaLabel/DeltaLabel';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import SeriesMark from './SeriesMark';
import styles from './styles';

/** `rows` are `{mark, label, value}`, the current series first. `change` is `{value, unit}`. */
export default function ChartTooltip({ title, change, rows, note }) {
  return (
    <Column gap="xs" testID="chart-tooltip" style={styles.tooltip}>
      <Row gap="lg" justify="space-between">
        <Text variant="caption" weight="semiBold" color="onNavy">
          {title}
        </Text>
        {change && <DeltaLabel {...change} isOnNavy />}
      </Row>
      {rows.map(({ mark, label, value }, index) => {
        const color = index === 0 ? 'onNavy' : 'onNavyMuted';
        return (
          <Row key={index}>
            <SeriesMark mark={mark} />
            <Text variant="caption" color={color} style={styles.tooltipLabel}>
              {label}
            </Text>
            <Text variant="caption" weight="semiBold" color={color}>
              {value}
            </Text>
          </Row>
        );
      })}
      {note ? (
        <Text variant="micro" color="onNavyMuted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
