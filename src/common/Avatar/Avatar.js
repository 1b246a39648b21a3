import { View } from 'react-native';
import { colors } from '@/theme';
import Text from '../Text/Text';
import styles from './styles';

/** The first two letters of `email`'s local part. `foreground` and `background` are keys of `colors`. */
export default function Avatar({
  email,
  size = 36,
  foreground = 'onNavy',
  background = 'navy',
}) {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Text
        variant="small"
        weight="semiBold"
        color={foreground}
        allowFontScaling={false}
      >
        {email
          .split('@')[0]
          .replace(/[._+-]/g, '')
          .slice(0, 2)
          .toUpperCase()}
      </Text>
    </View>
  );
}
