import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { colors, MAX_FONT_SCALE } from '@/theme';
import { IconButton } from '../Button/Button';
import Icon from '../Icon/Icon';
import Field from './Field';
import styles from './styles';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false };
const PROPS_BY_TYPE = {
  text: {},
  identifier: { ...VERBATIM_PROPS, autoComplete: 'off' },
  // Password managers pair a password with the `username` field.
  email: { ...VERBATIM_PROPS, inputMode: 'email', autoComplete: 'username' },
  password: { ...VERBATIM_PROPS, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM_PROPS, autoComplete: 'new-password' },
};

/** `type` sets the keyboard and the autofill hint. `accessory` shows at the input's right. */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid = Boolean(error),
  type = 'text',
  icon,
  accessory,
  style,
  onChange,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = type === 'password' || type === 'newPassword';

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          isInvalid && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          secureTextEntry={isPassword && !isRevealed}
          {...PROPS_BY_TYPE[type]}
          {...inputProps}
          style={styles.input}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
        />
        {accessory}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isRevealed ? 'actions.hidePassword' : 'actions.showPassword',
            )}
            style={styles.trailingButton}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
