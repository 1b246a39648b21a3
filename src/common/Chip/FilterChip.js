import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

/** One of several choices, with an optional `count`. */
export default function FilterChip({
  label,
  icon,
  count,
  isSelected,
  role = 'radio',
  ...props
}) {
  const format = useFormat();
  const selectionState =
    role === 'tab'
      ? { 'aria-selected': isSelected }
      : { 'aria-checked': isSelected };
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...selectionState}
      {...props}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && (
        <Icon
          name={icon}
          size={18}
          color={isSelected ? 'primary' : 'textMuted'}
        />
      )}
      <Text
        variant="small"
        weight="medium"
        color={isSelected ? 'primary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <View style={[styles.count, isSelected && styles.selectedCount]}>
          <Text
            variant="caption"
            weight="medium"
            color={isSelected ? 'onNavy' : 'textMuted'}
          >
            {format.number(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
