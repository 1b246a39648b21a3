import pick from 'lodash/pick';
import { getEventDates } from '@/utils/events';
import { ORGANISATION } from './accounts';
import { createCollection } from './collection';

export function buildEvent(fields) {
  return {
    id: 'event-1',
    orgId: ORGANISATION.id,
    name: 'Black Friday',
    type: 'promotion',
    start: '2026-11-27T06:00:00Z',
    end: '2026-11-27T21:00:00Z',
    timeZone: 'Europe/Berlin',
    storeIds: ['store-1'],
    status: 'ended',
    canEdit: true,
    ...fields,
  };
}

export function buildEffect(fields) {
  return {
    actual: null,
    baseline: null,
    difference: null,
    liftPercent: null,
    baselineWeekCount: 0,
    noDataDayCount: 0,
    noHistoryDayCount: 0,
    dailyTotalDayCount: 0,
    ...fields,
  };
}

/** A test gives figures in `state.effectsByEventId` (fields of an event effect). Every other figure is null. */
export function createEventOperations(state) {
  const events = createCollection(state, 'events', buildEvent);

  function getEventEffect({ id }) {
    const event = events.get({ id });
    const points = [
      {
        date: getEventDates(event).from,
        actual: null,
        baseline: null,
        liftPercent: null,
      },
    ];
    return {
      event,
      currency: 'EUR',
      currencies: [{ code: 'EUR', storeCount: event.storeIds.length }],
      traffic: buildEffect(),
      sales: buildEffect(),
      trafficPoints: points,
      salesPoints: points,
      stores: state.stores
        .filter(store => event.storeIds.includes(store.id))
        .map(({ id: storeId, name, currency }) => ({
          storeId,
          name,
          currency,
          traffic: buildEffect(),
          sales: buildEffect(),
        })),
      baselineEvents: [],
      ...state.effectsByEventId?.[id],
    };
  }

  function getEventLift(eventId) {
    const effect = state.effectsByEventId?.[eventId];
    return {
      eventId,
      trafficLiftPercent: effect?.traffic?.liftPercent ?? null,
      salesLiftPercent: effect?.sales?.liftPercent ?? null,
    };
  }

  return {
    listEvents: events.list,
    createEvent: events.create,
    updateEvent: events.update,
    deleteEvent: events.delete,
    getEventEffect,
    listEventLifts: ({ eventIds }) => ({ items: eventIds.map(getEventLift) }),
    listEventMarkers: ({ from, to }) => ({
      items: state.events
        .map(event => ({
          ...pick(event, 'id', 'name', 'type'),
          ...getEventDates(event),
        }))
        .filter(marker => marker.from <= to && from <= marker.to),
    }),
  };
}
