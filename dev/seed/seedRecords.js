// The server's record summary tells which dates are loaded, so an interrupted run resumes
// without any local state.
const { difference, groupBy, partition } = require('lodash');
const { importRows } = require('../importRows');
const { waitForAll } = require('../waitForAll');
const { addDays, getLocalDate, listDates } = require('./dates');
const { generateDayRows } = require('./generateRows');

const KINDS = ['traffic', 'pos'];
const RECENT_DAY_COUNT = 14;
/** Older days have no areas and no line items, which keeps the history quick to load. */
const DETAILED_DAY_COUNT = 92;

async function getRecordSummary({ api, store, kind }, from, to) {
  const summary = await api.get(`/stores/${store.id}/records`, {
    params: { from, to },
  });
  return summary[kind];
}

function generateDates({ store, kind, loadedUntil }, dates, hasDetails) {
  return dates.flatMap(
    date =>
      generateDayRows(store.profile, date, { to: loadedUntil, hasDetails })[
        kind
      ],
  );
}

async function importPeriod({ api, store, kind }, periodName, rows) {
  if (rows.length > 0) {
    const fileName = `${kind}-${periodName}.csv`;
    await importRows(api, { storeId: store.id, kind, fileName, rows });
  }
}

/** Imports the rest of `date`, on which the previous run stopped. */
async function completeDate(series, date) {
  const { count } = await getRecordSummary(series, date, date);
  const rows = generateDates(series, [date], true);
  const records =
    series.kind === 'pos' ? Object.values(groupBy(rows, 'receiptNo')) : rows;
  const missingRows = records.slice(count).flat();
  // The whole day's traffic also replaces the partial count at which the live feed stopped.
  const needsWholeDay = series.kind === 'traffic' && missingRows.length > 0;
  await importPeriod(series, date, needsWholeDay ? rows : missingRows);
}

/** Imports `dates` with one job per month, newest first. */
async function importDates(series, dates, hasDetails) {
  const datesByMonth = groupBy(dates, date => date.slice(0, 'YYYY-MM'.length));
  for (const [month, monthDates] of Object.entries(datesByMonth).reverse()) {
    await importPeriod(
      series,
      month,
      generateDates(series, monthDates, hasDetails),
    );
  }
}

async function importMissingDates(series, dayCount) {
  const { today } = series;
  const firstDate = addDays(today, -dayCount);
  const firstDetailedDate = addDays(today, -DETAILED_DAY_COUNT);
  const { dates: storedDates } = await getRecordSummary(
    series,
    firstDate,
    today,
  );
  const [detailedDates, olderDates] = partition(
    difference(listDates(firstDate, today), storedDates),
    date => date >= firstDetailedDate,
  );
  await importDates(series, detailedDates, true);
  await importDates(series, olderDates, false);
}

/** Runs `loadSeries` concurrently for the traffic and the receipts of every store. */
function loadEachSeries(context, loadSeries) {
  return waitForAll(
    context.stores.flatMap(store => {
      const today = getLocalDate(context.loadedUntil, store.timeZone);
      return KINDS.map(kind => loadSeries({ ...context, store, kind, today }));
    }),
  );
}

function seedRecentRecords(context) {
  return loadEachSeries(context, async series => {
    const { today, historyDayCount } = series;
    const { dates } = await getRecordSummary(
      series,
      addDays(today, -historyDayCount),
      today,
    );
    if (dates.length > 0) {
      await completeDate(series, dates.at(-1));
    }
    await importMissingDates(
      series,
      Math.min(RECENT_DAY_COUNT, historyDayCount),
    );
  });
}

function seedOlderRecords(context) {
  return loadEachSeries(context, series =>
    importMissingDates(series, context.historyDayCount),
  );
}

module.exports = { seedOlderRecords, seedRecentRecords };
