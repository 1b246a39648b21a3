const { memoize, range } = require('lodash');
const moment = require('moment-timezone');
const { addDays } = require('./dates');
const { DEMO_STORES } = require('./demoStores');
const YEARLY_EVENTS = require('./yearlyEvents.json');

const TIME_ZONE = 'Europe/Berlin';
const EVENT_DEFAULTS = {
  dayCount: 1,
  hours: ['07:00', '22:00'],
  storeNames: DEMO_STORES.map(store => store.name),
};

/** An event starts on its `earliestDate` (MM-DD), or on the first `weekday` from that date. */
function getStartDate({ earliestDate, weekday }, year) {
  const date = `${year}-${earliestDate}`;
  if (!weekday) {
    return date;
  }
  const dayOffset = moment.weekdays().indexOf(weekday) - moment.utc(date).day();
  return addDays(date, (dayOffset + 7) % 7);
}

function getInstantMs(date, time) {
  return moment.tz(`${date}T${time}`, TIME_ZONE).valueOf();
}

/** Returns the events of `year` with their instants and the factors that the generator applies. */
const listEventOccurrences = memoize(year =>
  YEARLY_EVENTS.map(definition => {
    const event = { ...EVENT_DEFAULTS, ...definition };
    const startDate = getStartDate(event, year);
    const [startTime, endTime] = event.hours;
    return {
      ...event,
      startMs: getInstantMs(startDate, startTime),
      endMs: getInstantMs(addDays(startDate, event.dayCount - 1), endTime),
    };
  }),
);

/** Lists the events that start from `fromDate` to `toDate`, inclusive. */
function listDemoEvents(fromDate, toDate) {
  const fromMs = getInstantMs(fromDate, '00:00');
  const toMs = getInstantMs(addDays(toDate, 1), '00:00');
  return range(moment.utc(fromDate).year(), moment.utc(toDate).year() + 1)
    .flatMap(year => listEventOccurrences(year))
    .filter(({ startMs }) => fromMs <= startMs && startMs < toMs)
    .map(({ name, type, startMs, endMs, storeNames }) => ({
      name,
      type,
      start: new Date(startMs).toISOString(),
      end: new Date(endMs).toISOString(),
      storeNames,
    }));
}

module.exports = { listDemoEvents, listEventOccurrences };
