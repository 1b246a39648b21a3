import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import { getCellStyle } from './getCellStyle';
import styles from './styles';

function ColumnTitle({ column: { title, align }, isSorted }) {
  return (
    <Text
      variant="caption"
      weight={isSorted ? 'semiBold' : 'medium'}
      color={isSorted ? 'text' : 'textMuted'}
      align={align}
      style={styles.cellText}
    >
      {title}
    </Text>
  );
}

function SortButton({ column, sort, onSort }) {
  const { t } = useTranslation();
  const { key, align } = column;
  const isSorted = sort?.key === key;
  const isNumeric = align === 'right';
  const direction = sort?.isDescending ? 'down' : 'up';

  return (
    <Touchable
      aria-label={t(isSorted ? `table.sorted.${direction}` : 'table.sortBy', {
        column: column.title,
      })}
      style={[styles.sortButton, isNumeric && styles.rightSortButton]}
      onPress={() =>
        onSort({ key, isDescending: isSorted ? !sort.isDescending : isNumeric })
      }
    >
      <ColumnTitle column={column} isSorted={isSorted} />
      <Icon
        name={isSorted ? `arrow-${direction}` : 'unfold-more-horizontal'}
        size={14}
        color={isSorted ? 'text' : 'textMuted'}
      />
    </Touchable>
  );
}

/** A caller that sorts the rows itself marks its columns `isSortable`. */
export default function TableHeader({ columns, sort, onSort }) {
  const { cardPadding } = useBreakpoint();
  return (
    <View
      role="row"
      style={[styles.header, { paddingHorizontal: cardPadding }]}
    >
      {columns.map(column => (
        <View key={column.key} role="columnheader" style={getCellStyle(column)}>
          {column.getSortValue || column.isSortable ? (
            <SortButton column={column} sort={sort} onSort={onSort} />
          ) : (
            <ColumnTitle column={column} />
          )}
        </View>
      ))}
    </View>
  );
}
