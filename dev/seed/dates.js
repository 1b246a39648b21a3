const { times } = require('lodash');
const moment = require('moment-timezone');

const DATE_FORMAT = 'YYYY-MM-DD';

function getLocalDate(instant, timeZone) {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Lists the dates from `firstDate` to `lastDate`, inclusive. */
function listDates(firstDate, lastDate) {
  const dayCount = moment.utc(lastDate).diff(moment.utc(firstDate), 'days') + 1;
  return times(dayCount, index => addDays(firstDate, index));
}

module.exports = { addDays, getLocalDate, listDates };
