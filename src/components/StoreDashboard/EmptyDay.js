import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ImportButton } from '@/common';
import { useFormat } from '@/hooks/useFormat';

export default function EmptyDay({
  store,
  dashboard: { date, latestDataDate },
  onSelectDate,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <EmptyState
      illustration="period"
      title={t('feedback.noData')}
      message={t('dashboard.emptyDay', {
        name: store.name,
        date: format.date(date, 'full'),
      })}
    >
      {latestDataDate && (
        <Button
          icon="calendar-arrow-left"
          label={t('dashboard.showLatestDay', {
            date: format.date(latestDataDate),
          })}
          onPress={() => onSelectDate(latestDataDate)}
        />
      )}
      <ImportButton storeId={store.id} />
    </EmptyState>
  );
}
