import { View } from 'react-native';
import { colors, tones } from '@/theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import styles from './styles';

/** `tone` is a key of `tones`. */
export default function Badge({
  label,
  tone = 'neutral',
  icon,
  hasDot,
  style,
}) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {hasDot && (
        <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      )}
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}
