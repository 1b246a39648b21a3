import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

export default function Checkbox({ label, value, onChange, style }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      style={[styles.box, value && styles.checkedBox, style]}
      onPress={() => onChange(!value)}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={value ? 'primary' : 'borderStrong'}
      />
      <Text
        variant="small"
        weight="medium"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
