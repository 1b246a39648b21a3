const { addDays, getLocalDate } = require('./dates');
const { listDemoEvents } = require('./demoEvents');

const UPCOMING_DAY_COUNT = 30;

function getEventKey({ name, start }) {
  return `${name} ${Date.parse(start)}`;
}

/** Creates the events whose effect the generated records contain, and the next upcoming ones. */
async function seedEvents({ api, stores, loadedUntil, historyDayCount }) {
  const today = getLocalDate(loadedUntil, 'UTC');
  const existingKeys = (await api.get('/events')).items.map(getEventKey);
  const missingEvents = listDemoEvents(
    addDays(today, -historyDayCount),
    addDays(today, UPCOMING_DAY_COUNT),
  ).filter(event => !existingKeys.includes(getEventKey(event)));
  for (const { storeNames, ...fields } of missingEvents) {
    const storeIds = stores
      .filter(store => storeNames.includes(store.profile.name))
      .map(store => store.id);
    await api.post('/events', { ...fields, storeIds });
  }
}

module.exports = { seedEvents };
