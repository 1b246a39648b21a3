import { getLocalDate } from './dates';

/** The `icon` and `tone` of each event type. Each has the label `events.types.<type>`. */
export const EVENT_APPEARANCES = {
  promotion: { icon: 'tag-outline', tone: 'primary' },
  weather: { icon: 'weather-pouring', tone: 'info' },
  local: { icon: 'map-marker-outline', tone: 'positive' },
  holiday: { icon: 'gift-outline', tone: 'warning' },
  other: { icon: 'calendar-blank-outline', tone: 'neutral' },
};

export function listEventTypeOptions(t) {
  return Object.entries(EVENT_APPEARANCES).map(([type, { icon }]) => ({
    value: type,
    label: t(`events.types.${type}`),
    icon,
  }));
}

/** Returns the `{from, to}` of an event in its time zone. Its `end` is exclusive. */
export function getEventDates({ start, end, timeZone }) {
  return {
    from: getLocalDate(start, timeZone),
    to: getLocalDate(Date.parse(end) - 1, timeZone),
  };
}
