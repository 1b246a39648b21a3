import { IconButton } from '../Button/Button';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

/** Shows `label` between two arrows, which call `onStep(-1)` and `onStep(1)`. */
export default function Stepper({
  label,
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext = true,
  onStep,
  onLabelPress,
  style,
}) {
  const text = (
    <Text variant="small" weight="semiBold" align="center">
      {label}
    </Text>
  );
  return (
    <Row gap={0} style={[styles.stepper, style]}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={previousLabel}
        disabled={!hasPrevious}
        style={styles.arrow}
        onPress={() => onStep(-1)}
      />
      {onLabelPress ? (
        <Touchable style={styles.label} onPress={onLabelPress}>
          {text}
        </Touchable>
      ) : (
        <Column style={styles.label}>{text}</Column>
      )}
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={nextLabel}
        disabled={!hasNext}
        style={styles.arrow}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
