import { useWindowDimensions, View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

const HIT_SLOP = { top: 4, bottom: 4 };

/** `options` are `{value, label, icon}`. `isNavigation` is the navy form that switches views. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isNavigation,
  disabled,
  style,
}) {
  const { isPhone } = useBreakpoint();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const selectedColor = isNavigation ? 'onNavy' : 'text';

  return (
    <View
      role={isNavigation ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[
        styles.track,
        isNavigation && styles.navigationTrack,
        hasLargeText && styles.wrappingTrack,
        style,
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textMuted';
        return (
          <Touchable
            key={option.value}
            {...(isNavigation
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            disabled={disabled}
            hitSlop={HIT_SLOP}
            style={[
              styles.segment,
              isPhone && styles.narrowSegment,
              isSelected &&
                (isNavigation
                  ? styles.selectedNavigationSegment
                  : styles.selectedSegment),
            ]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && !isPhone && (
              <Icon name={option.icon} size={18} color={color} />
            )}
            <Text
              variant={isNavigation && !isPhone ? 'body' : 'small'}
              weight={isSelected ? 'semiBold' : 'medium'}
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
