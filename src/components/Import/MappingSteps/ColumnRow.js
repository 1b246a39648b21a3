import { useTranslation } from 'react-i18next';
import { CardSection, Column, Row, Text } from '@/common';
import ColumnTitle from './ColumnTitle';
import FieldSelect from './FieldSelect';
import styles from './styles';

/** One column of the file with its first values, for a window too narrow to map columns in the table. */
export default function ColumnRow({
  file,
  records,
  columnIndex,
  field,
  onFieldChange,
}) {
  const { t } = useTranslation();
  const values = records.map(({ cells }) => cells[columnIndex]).filter(Boolean);
  return (
    <CardSection style={styles.listRow}>
      <Row gap="md">
        <Column fill gap="xxs">
          <ColumnTitle
            file={file}
            columnIndex={columnIndex}
            numberOfLines={2}
          />
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {values.join(' · ') || t('import.values.empty')}
          </Text>
        </Column>
        <FieldSelect
          file={file}
          columnIndex={columnIndex}
          field={field}
          style={styles.listSelect}
          onChange={onFieldChange}
        />
      </Row>
    </CardSection>
  );
}
