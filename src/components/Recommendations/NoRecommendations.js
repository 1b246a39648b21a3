import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, Note } from '@/common';
import { filtersChanged, selectFilters } from '@/store/filters/filtersSlice';
import NoStores from '../StoreList/NoStores';

const SUGGESTED_RANGE = { preset: 'last28Days' };

export default function NoRecommendations({
  report: {
    evaluatedStoreCount,
    skippedStoreCount,
    requiredDayCount: dayCount,
  },
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { range } = useSelector(selectFilters);

  if (evaluatedStoreCount > 0) {
    return (
      <>
        {skippedStoreCount > 0 && (
          <Note>
            {t('tips.skippedStores', { count: skippedStoreCount, dayCount })}
          </Note>
        )}
        <EmptyState
          icon="check-circle"
          tone="positive"
          title={t('tips.nothingTitle')}
          message={t('tips.nothingMessage')}
        />
      </>
    );
  }
  if (skippedStoreCount === 0) {
    return <NoStores />;
  }
  return (
    <EmptyState
      illustration="period"
      title={t('tips.tooFewDaysTitle', { dayCount })}
      message={t('tips.tooFewDaysMessage', { dayCount })}
    >
      {range.preset !== SUGGESTED_RANGE.preset && (
        <Button
          variant="secondary"
          label={t('tips.showLast28Days')}
          onPress={() => dispatch(filtersChanged({ range: SUGGESTED_RANGE }))}
        />
      )}
    </EmptyState>
  );
}
