import clamp from 'lodash/clamp';
import { View } from 'react-native';
import { colors } from '@/theme';
import styles from './styles';

/** A horizontal bar filled to `fraction` (0 to 1). */
export default function InlineBar({ fraction, color = 'brand', style }) {
  const width = `${clamp(fraction || 0, 0, 1) * 100}%`;
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}
