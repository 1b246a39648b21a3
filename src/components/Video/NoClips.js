import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/common';
import { useFormat } from '@/hooks/useFormat';

/** `uploadButtonProps` is false for a member who cannot upload. */
export default function NoClips({
  store,
  browser: { date, dates, selectDate },
  uploadButtonProps,
}) {
  const { t } = useTranslation();
  const format = useFormat();

  if (!date) {
    return (
      <EmptyState
        icon="video-outline"
        tone="primary"
        title={t('video.empty.title')}
        message={t(
          uploadButtonProps
            ? 'video.empty.adminMessage'
            : 'video.empty.message',
        )}
      >
        {uploadButtonProps && <Button {...uploadButtonProps} />}
      </EmptyState>
    );
  }

  const nearestDates = compact([
    dates.findLast(candidate => candidate < date),
    dates.find(candidate => candidate > date),
  ]);
  return (
    <EmptyState
      illustration="period"
      title={t('video.empty.dayTitle')}
      message={t('video.empty.dayMessage', {
        store: store.name,
        date: format.date(date, 'full'),
      })}
    >
      {nearestDates.map(nearestDate => (
        <Button
          key={nearestDate}
          variant="secondary"
          icon="calendar-range-outline"
          label={t('transactions.goToDate', { date: format.date(nearestDate) })}
          onPress={() => selectDate(nearestDate)}
        />
      ))}
    </EmptyState>
  );
}
