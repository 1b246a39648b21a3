import { View } from 'react-native';
import { colors, tones } from '@/theme';
import Icon from '../Icon/Icon';
import styles from './styles';

export default function IconTile({ icon, tone = 'neutral', size = 40 }) {
  const { foreground, background } = tones[tone];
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
