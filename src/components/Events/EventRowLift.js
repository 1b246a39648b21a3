import isNil from 'lodash/isNil';
import { useTranslation } from 'react-i18next';
import { Column, DeltaLabel, Skeleton, Text } from '@/common';
import { MISSING_VALUE } from '@/localization/numberFormats';
import { useListEventLiftsQuery } from '@/store/events/eventsApi';

/** Shows the sales lift, or the traffic lift without one. The rows of a batch share one request. */
export default function EventRowLift({ eventId, batchIds }) {
  const { t } = useTranslation();
  const { currentData, isError } = useListEventLiftsQuery({
    eventIds: batchIds,
  });
  if (!currentData && !isError) {
    return <Skeleton width={64} height={18} />;
  }
  const lifts = currentData?.items.find(item => item.eventId === eventId);
  const metric = isNil(lifts?.salesLiftPercent) ? 'traffic' : 'sales';
  const liftPercent = lifts?.salesLiftPercent ?? lifts?.trafficLiftPercent;
  if (isNil(liftPercent)) {
    return <Text color="textMuted">{MISSING_VALUE}</Text>;
  }
  return (
    <Column align="flex-end" gap="xxs">
      <DeltaLabel value={liftPercent} variant="small" />
      <Text variant="caption" color="textMuted">
        {t(`events.liftCaption.${metric}`)}
      </Text>
    </Column>
  );
}
