import { View } from 'react-native';
import { Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

/** A null `rank` shows a dash. */
export default function RankBadge({ rank, size = 28, isEmphasized, style }) {
  const format = useFormat();
  return (
    <View
      style={[
        styles.rank,
        isEmphasized && styles.emphasizedRank,
        { minWidth: size, height: size },
        style,
      ]}
    >
      <Text
        variant="micro"
        weight="semiBold"
        color={isEmphasized ? 'onNavy' : 'textMuted'}
        allowFontScaling={false}
      >
        {format.number(rank)}
      </Text>
    </View>
  );
}
