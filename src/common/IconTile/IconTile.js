import { View } from 'react-native';
import { colors, tones } from '@/theme';
import Icon from '../Icon/Icon';
import styles from './styles';

/** `isFilled` draws a white icon on the tone's strong colour. */
export default function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
  isFilled,
}) {
  const { foreground, background } = isFilled
    ? { foreground: 'onNavy', background: tones[tone].foreground }
    : tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
