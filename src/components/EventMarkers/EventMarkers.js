import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionDialog } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { EVENT_APPEARANCES } from '@/utils/events';
import EventEffectPanel from '../EventEffect/EventEffectPanel';
import EventMarker from './EventMarker';
import { layOutMarkers } from './markerLayout';

export default function EventMarkers({ layout, bands }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [listedEvents, setListedEvents] = useState(null);
  const [openedEvent, setOpenedEvent] = useState(null);

  function openMarker({ events }) {
    if (events.length === 1) {
      setOpenedEvent(events[0]);
    } else {
      setListedEvents(events);
    }
  }

  return (
    <>
      {layOutMarkers(bands, layout).map(marker => (
        <EventMarker
          key={marker.events[0].id}
          marker={marker}
          axisY={layout.bottom}
          onPress={() => openMarker(marker)}
        />
      ))}
      {listedEvents && (
        <OptionDialog
          title={t('events.count', { count: listedEvents.length })}
          options={listedEvents.map(event => ({
            value: event.id,
            label: event.name,
            detail: format.dateRange(event),
            icon: EVENT_APPEARANCES[event.type].icon,
          }))}
          onChange={id =>
            setOpenedEvent(listedEvents.find(event => event.id === id))
          }
          onClose={() => setListedEvents(null)}
        />
      )}
      {openedEvent && (
        <EventEffectPanel
          isModal
          event={openedEvent}
          onClose={() => setOpenedEvent(null)}
        />
      )}
    </>
  );
}
