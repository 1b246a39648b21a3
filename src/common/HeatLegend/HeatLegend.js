import { View } from 'react-native';
import { heatScale } from '@/theme';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

/** The steps of a `createHeatScale` result, with `formatValue(bound)` below each bound. */
export default function HeatLegend({
  scale,
  title,
  formatValue,
  opacity,
  style,
}) {
  const labels = scale.bounds.map(bound => formatValue(bound));
  return (
    <Column
      accessible
      gap="xxs"
      testID="heat-legend"
      style={[styles.legend, style]}
    >
      {title ? (
        <Text variant="caption" weight="medium" align="center">
          {title}
        </Text>
      ) : null}
      <Row gap="xxs" style={[styles.steps, { opacity }]}>
        {heatScale.map(backgroundColor => (
          <View
            key={backgroundColor}
            style={[styles.step, { backgroundColor }]}
          />
        ))}
      </Row>
      <Row gap={0} align="flex-start">
        {labels.map((label, index) => (
          <Text
            key={index}
            variant="micro"
            color="textMuted"
            align="center"
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
