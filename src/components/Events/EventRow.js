import { useTranslation } from 'react-i18next';
import { Badge, Column, IconTile, Text, Touchable } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { useStoresLabel } from '@/hooks/useStoresLabel';
import { EVENT_APPEARANCES, getEventDates } from '@/utils/events';
import EventRowLift from './EventRowLift';
import styles from './styles';

export default function EventRow({ event, liftBatchIds, isSelected, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const storesLabel = useStoresLabel(event.storeIds);
  const isRunning = event.status === 'running';
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
      onPress={onPress}
    >
      <IconTile {...EVENT_APPEARANCES[event.type]} isFilled={isSelected} />
      <Column fill gap="xxs">
        <Text weight="semiBold" numberOfLines={2}>
          {event.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {format.dateRange(getEventDates(event))} · {storesLabel}
        </Text>
      </Column>
      {event.status === 'ended' ? (
        <EventRowLift eventId={event.id} batchIds={liftBatchIds} />
      ) : (
        <Badge
          label={t(`events.statuses.${event.status}`)}
          tone={isRunning ? 'positive' : 'neutral'}
          hasDot={isRunning}
        />
      )}
    </Touchable>
  );
}
