import { ActivityIndicator } from 'react-native';
import { useIsBlockedOffline } from '@/hooks/useIsBlockedOffline';
import { colors } from '@/theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

const CONTENT_COLORS_BY_VARIANT = {
  primary: 'onNavy',
  secondary: 'text',
  destructive: 'onNavy',
  destructiveOutline: 'negative',
  plain: 'text',
  link: 'primary',
};

/**
 * Every control that edits, imports or uploads sets `requiresNetwork`, which disables it
 * offline. With `isIconOnly`, `label` is only the accessible name.
 */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isIconOnly,
  isLoading,
  disabled,
  requiresNetwork,
  style,
  ...props
}) {
  const isBlockedOffline = useIsBlockedOffline(requiresNetwork);
  const looksDisabled = disabled || isBlockedOffline;
  const hasFill = variant !== 'plain' && variant !== 'link';
  const color = looksDisabled
    ? 'textMuted'
    : CONTENT_COLORS_BY_VARIANT[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={disabled || isLoading}
      isBlockedOffline={isBlockedOffline}
      style={[
        styles.button,
        styles[variant],
        isIconOnly && styles.iconOnly,
        looksDisabled &&
          (hasFill ? styles.disabledFill : styles.disabledContent),
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      {!isIconOnly && (
        <Text
          color={color}
          weight={color === 'onNavy' ? 'semiBold' : 'medium'}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function IconButton({ variant = 'secondary', ...props }) {
  return <Button isIconOnly variant={variant} {...props} />;
}

export function TextLink(props) {
  return <Button variant="link" {...props} />;
}
