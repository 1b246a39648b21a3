import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import styles from './styles';

/**
 * A `Pressable` with the app's pressed state and the button role. `isBlockedOffline`
 * disables it and tells a screen reader why.
 */
export default function Touchable({
  disabled,
  isBlockedOffline,
  style,
  ...props
}) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      accessibilityHint={isBlockedOffline ? t('errors.offline') : undefined}
      {...props}
      disabled={Boolean(disabled || isBlockedOffline)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}
