import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useListIncompleteDaysQuery } from '@/store/metrics/metricsApi';
import { CardSection } from '../Card/Card';
import DataTable from '../DataTable/DataTable';
import Dialog from '../Dialog/Dialog';
import QueryView from '../QueryView/QueryView';
import Skeleton from '../Skeleton/Skeleton';
import { Column } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

export default function IncompleteDaysDialog({ filter, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useListIncompleteDaysQuery(filter);
  const { items = [], totalCount = 0 } = query.data ?? {};
  const columns = [
    {
      key: 'date',
      title: t('dateRange.date'),
      renderCell: day => format.date(day.date, 'long'),
    },
    {
      key: 'store',
      title: t('incompleteDays.store'),
      renderCell: day => day.storeName,
    },
    {
      key: 'missing',
      title: t('incompleteDays.reason'),
      renderCell: day => t(`incompleteDays.missing.${day.missing}`),
    },
  ];

  return (
    <Dialog
      isFlush
      title={t('incompleteDays.title')}
      width={560}
      onClose={onClose}
    >
      <Column style={styles.body}>
        <CardSection>
          <Text variant="small" color="textMuted">
            {t('incompleteDays.explanation')}
          </Text>
          {totalCount > items.length && (
            <Text variant="small" color="textMuted">
              {t('incompleteDays.truncated', {
                shownCount: items.length,
                totalCount,
              })}
            </Text>
          )}
        </CardSection>
        <QueryView
          fill
          isBare
          query={query}
          skeleton={
            <CardSection fill>
              <Skeleton />
            </CardSection>
          }
        >
          {() => (
            <DataTable
              isVirtualized
              columns={columns}
              rows={items}
              getRowKey={day => day.storeId + day.date}
            />
          )}
        </QueryView>
      </Column>
    </Dialog>
  );
}
