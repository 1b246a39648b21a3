import { Column, InlineBar, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import styles from './styles';

/** Draws a tip's value above its reference. `bars` are `{label, value}`. */
export default function ComparisonBars({ bars, formatValue }) {
  const { isPhone } = useBreakpoint();
  const maxValue = Math.max(...bars.map(bar => bar.value));

  function renderBar({ label, value }, index) {
    const bar = (
      <InlineBar
        fraction={value / maxValue}
        color={index === 0 ? 'brand' : 'borderStrong'}
        style={styles.bar}
      />
    );
    return (
      <Column key={label} accessible gap="xxs">
        <Row>
          <Text variant="small" color="textMuted" style={styles.barLabel}>
            {label}
          </Text>
          {!isPhone && <Column style={styles.barCell}>{bar}</Column>}
          <Text
            variant="small"
            weight="semiBold"
            align="right"
            style={styles.barValue}
          >
            {formatValue(value)}
          </Text>
        </Row>
        {isPhone && bar}
      </Column>
    );
  }

  return <Column gap="sm">{bars.map(renderBar)}</Column>;
}
