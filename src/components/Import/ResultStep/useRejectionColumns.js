import { useTranslation } from 'react-i18next';
import { Badge, Column, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import styles from './styles';

const renderRowNumber = ({ row }) => (
  <Text variant="small" weight="semiBold">
    {row}
  </Text>
);

const renderColumnName = ({ column }) => (
  <Text
    variant="small"
    color="textMuted"
    numberOfLines={2}
    style={styles.shrinking}
  >
    {column}
  </Text>
);

const renderValue = ({ value }) =>
  value !== '' && (
    <Badge tone="negative" label={value} style={styles.shrinking} />
  );

const renderReason = ({ reason }) => (
  <Text variant="small" style={styles.shrinking}>
    {reason}
  </Text>
);

const renderStackedCell = rejection => (
  <Column fill gap="xs">
    {rejection.column !== '' && (
      <Row>
        {renderColumnName(rejection)}
        {renderValue(rejection)}
      </Row>
    )}
    {renderReason(rejection)}
  </Column>
);

/** Returns the table columns for results of `describeRowError`. */
export function useRejectionColumns() {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const rowColumn = {
    key: 'row',
    title: t('import.columns.row'),
    width: 56,
    renderCell: renderRowNumber,
  };
  const reasonColumn = {
    key: 'reason',
    title: t('import.result.reason'),
    flex: 2.5,
    renderCell: renderReason,
  };

  return isPhone
    ? [rowColumn, { ...reasonColumn, renderCell: renderStackedCell }]
    : [
        rowColumn,
        {
          key: 'column',
          title: t('import.result.column'),
          renderCell: renderColumnName,
        },
        {
          key: 'value',
          title: t('import.result.value'),
          flex: 1.25,
          renderCell: renderValue,
        },
        reasonColumn,
      ];
}
