import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

/** Looks like an input and shows `text`, but opens a picker. */
export default function FieldButton({
  label,
  text,
  placeholder,
  icon,
  accessory,
  hasChevron,
  isInvalid,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      {...props}
      style={[styles.box, isInvalid && styles.invalidBox, style]}
    >
      {icon && <Icon name={icon} color="textMuted" />}
      <Text
        color={text ? 'text' : 'textMuted'}
        numberOfLines={1}
        style={styles.value}
      >
        {text ?? placeholder}
      </Text>
      {accessory}
      {hasChevron && <Icon name="chevron-down" color="textMuted" />}
    </Touchable>
  );
}
