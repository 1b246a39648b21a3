import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Column, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import ColumnTitle from './ColumnTitle';
import FieldSelect from './FieldSelect';
import styles from './styles';

const MIN_COLUMN_WIDTH = 204;

function Cell({ text, color, style }) {
  return (
    <View style={[styles.cell, style]}>
      <Text variant="small" color={color} numberOfLines={1}>
        {/* An empty text would have no height, and the columns would not line up. */}
        {text || '\u00a0'}
      </Text>
    </View>
  );
}

/** Shows `records` by column, which lets a file of 200 columns render only those in view. */
function PreviewTable({ file, records, fields, onFieldChange }) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const [size, onLayout] = useLayoutSize();
  const width = Math.max(
    MIN_COLUMN_WIDTH,
    Math.floor((size?.width ?? 0) / fields.length),
  );

  const renderColumn = ({ item: field, index }) => (
    <View style={{ width }}>
      <Column gap={6} style={styles.headerCell}>
        <ColumnTitle
          file={file}
          columnIndex={index}
          field={field}
          style={styles.headerTitle}
        />
        {isWide && (
          <FieldSelect
            file={file}
            columnIndex={index}
            field={field}
            onChange={onFieldChange}
          />
        )}
      </Column>
      {records.map(({ rowNumber, cells }) => (
        <Cell
          key={rowNumber}
          text={cells[index]}
          color={field ? 'text' : 'textMuted'}
        />
      ))}
    </View>
  );

  return (
    <Row gap={0} align="stretch" style={styles.table}>
      <View>
        <View style={styles.rowNumberHeader}>
          <Text variant="caption" weight="medium" color="textMuted">
            {t('import.columns.row')}
          </Text>
        </View>
        {records.map(({ rowNumber }) => (
          <Cell
            key={rowNumber}
            text={rowNumber}
            color="textMuted"
            style={styles.rowNumberCell}
          />
        ))}
      </View>
      <FlatList
        horizontal
        persistentScrollbar
        data={fields}
        extraData={width}
        keyExtractor={(_, index) => String(index)}
        renderItem={renderColumn}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={3}
        onLayout={onLayout}
      />
    </Row>
  );
}

export default memo(PreviewTable);
