import { View } from 'react-native';
import { useIsBlockedOffline } from '@/hooks/useIsBlockedOffline';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

/** `label` is the accessible name; the caller shows the visible one. */
export default function Switch({
  label,
  value,
  onChange,
  disabled,
  requiresNetwork,
}) {
  const isBlockedOffline = useIsBlockedOffline(requiresNetwork);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      isBlockedOffline={isBlockedOffline}
      style={[styles.target, (disabled || isBlockedOffline) && styles.disabled]}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}
