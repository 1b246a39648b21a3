import { View } from 'react-native';
import Switch from '../Switch/Switch';
import Text from '../Text/Text';
import styles from './styles';

/** A `Switch` with its visible label, for a toolbar. */
export default function SwitchChip(switchProps) {
  return (
    <View style={[styles.chip, styles.pickerChip]}>
      <Text
        aria-hidden
        variant="small"
        weight="medium"
        numberOfLines={1}
        style={styles.pickerLabel}
      >
        {switchProps.label}
      </Text>
      <View style={styles.switch}>
        <Switch {...switchProps} />
      </View>
    </View>
  );
}
