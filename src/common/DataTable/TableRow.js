import { View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import { getCellStyle } from './getCellStyle';
import styles from './styles';

export default function TableRow({ columns, row, index, isSelected, onPress }) {
  const { cardPadding } = useBreakpoint();
  const style = [
    styles.row,
    { paddingHorizontal: cardPadding },
    isSelected && styles.selectedRow,
  ];

  const cells = columns.map(column => {
    const content = column.renderCell(row, index);
    const isText = typeof content === 'string' || typeof content === 'number';
    return (
      <View key={column.key} role="cell" style={getCellStyle(column)}>
        {isText ? (
          <Text
            variant="small"
            align={column.align}
            numberOfLines={2}
            style={styles.cellText}
          >
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });

  return onPress ? (
    <Touchable
      role="row"
      aria-selected={isSelected}
      style={style}
      onPress={() => onPress(row)}
    >
      {cells}
    </Touchable>
  ) : (
    <View role="row" style={style}>
      {cells}
    </View>
  );
}
