import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge, DetailPanel, OfflineNote, QueryView } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useClockPolling } from '@/hooks/useClockPolling';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useStoresLabel } from '@/hooks/useStoresLabel';
import { getVisibleData } from '@/store/api/getVisibleData';
import { useGetEventEffectQuery } from '@/store/events/eventsApi';
import { selectIsOffline } from '@/store/network/networkSlice';
import { sizes } from '@/theme';
import { getLocalDate } from '@/utils/dates';
import { EVENT_APPEARANCES } from '@/utils/events';
import EventFormDialog from '../EventForm/EventFormDialog';
import EffectReport from './EffectReport';
import EventActions from './EventActions';

function formatPeriod({ start, end, timeZone }, format) {
  return getLocalDate(start, timeZone) === getLocalDate(end, timeZone)
    ? `${format.dateTime(start, timeZone)} – ${format.time(end, timeZone)}`
    : `${format.dateTime(start, timeZone, 'weekdayDayMonth')} – ${format.dateTime(end, timeZone)}`;
}

/**
 * The effect card. `event` needs only `id` and `name`; its other fields are shown until the
 * effect has loaded. `isModal` opens the card over any screen. `onEdit` reports that the form opens.
 */
export default function EventEffectPanel({
  event: initialEvent,
  isModal,
  onEdit,
  onClose,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone, isWide } = useBreakpoint();
  const isOffline = useSelector(selectIsOffline);
  const formDialog = useDisclosure();
  const [currency, setCurrency] = useState();
  const query = useGetEventEffectQuery(
    { id: initialEvent.id, currency },
    useClockPolling(),
  );
  const event = getVisibleData(query)?.event ?? initialEvent;
  const storesLabel = useStoresLabel(event.storeIds ?? []);

  function openForm() {
    onEdit?.();
    formDialog.open();
  }

  const actions = event.canEdit && (
    <EventActions event={event} onEdit={openForm} onDelete={onClose} />
  );

  return (
    <>
      <DetailPanel
        isModal={isModal}
        width={sizes.wideDetailPanel}
        title={event.name}
        subtitle={
          event.start && `${formatPeriod(event, format)} · ${storesLabel}`
        }
        badge={
          event.type && (
            <Badge
              label={t(`events.types.${event.type}`)}
              tone={EVENT_APPEARANCES[event.type].tone}
            />
          )
        }
        actions={!isPhone && actions}
        onClose={onClose}
      >
        {event.canEdit && (isModal || !isWide) && <OfflineNote />}
        <QueryView isBare query={query}>
          {report => (
            <EffectReport
              report={report}
              isStale={query.isError || isOffline}
              onCurrencyChange={setCurrency}
            />
          )}
        </QueryView>
        {isPhone && actions}
      </DetailPanel>

      {formDialog.isOpen && (
        <EventFormDialog event={event} onClose={formDialog.close} />
      )}
    </>
  );
}
