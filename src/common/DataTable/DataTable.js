import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { sortRows } from '@/utils/sortRows';
import QueryList from '../QueryList/QueryList';
import { Column } from '../Stack/Stack';
import TableHeader from './TableHeader';
import TableRow from './TableRow';

/**
 * A table for a flush card.
 *
 * A column is `{key, title, renderCell(row, index), width or flex, align, getSortValue}`.
 * `renderCell` returns text or an element, and `getSortValue(row)` makes the column sortable.
 * `initialSort` is `{key, isDescending}`. With `isVirtualized` the rows scroll in a `QueryList`,
 * which takes `listProps` and needs a parent of bounded height.
 */
export default function DataTable({
  columns,
  rows,
  getRowKey = row => row.id,
  initialSort,
  maxRowCount,
  selectedKey,
  onRowPress,
  isVirtualized,
  listProps,
}) {
  const [sort, setSort] = useState(initialSort);
  const getSortValue = columns.find(
    column => column.key === sort?.key,
  )?.getSortValue;
  const visibleRows = useMemo(
    () =>
      (getSortValue
        ? sortRows(rows, getSortValue, sort.isDescending)
        : rows
      ).slice(0, maxRowCount),
    [getSortValue, maxRowCount, rows, sort],
  );

  const renderRow = (row, index) => (
    <TableRow
      columns={columns}
      row={row}
      index={index}
      isSelected={selectedKey !== undefined && getRowKey(row) === selectedKey}
      onPress={onRowPress}
    />
  );

  return (
    <Column role="table" fill={isVirtualized}>
      <TableHeader columns={columns} sort={sort} onSort={setSort} />
      {isVirtualized ? (
        <QueryList
          data={visibleRows}
          keyExtractor={row => String(getRowKey(row))}
          renderItem={({ item, index }) => renderRow(item, index)}
          {...listProps}
        />
      ) : (
        visibleRows.map((row, index) => (
          <View key={getRowKey(row)}>{renderRow(row, index)}</View>
        ))
      )}
    </Column>
  );
}
