import Icon from '../Icon/Icon';
import { Column } from '../Stack/Stack';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

export default function OptionRow({
  label,
  detail,
  icon,
  isSelected,
  onPress,
}) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onPress}
    >
      {icon && (
        <Icon name={icon} color={isSelected ? 'primary' : 'textMuted'} />
      )}
      <Column fill>
        <Text
          weight={isSelected ? 'semiBold' : 'regular'}
          color={isSelected ? 'primary' : 'text'}
        >
          {label}
        </Text>
      </Column>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
      {isSelected && <Icon name="check" size={18} color="primary" />}
    </Touchable>
  );
}
