import { Row } from '../Stack/Stack';
import Text from '../Text/Text';
import SeriesMark from './SeriesMark';
import styles from './styles';

/** `items` are `{mark, label}`, where `mark` is a key of `MARK_STYLES`. */
export default function ChartLegend({ items }) {
  return (
    <Row wrap gap={null} style={styles.legend}>
      {items.map(({ mark, label }) => (
        <Row key={mark} gap={6}>
          <SeriesMark mark={mark} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
