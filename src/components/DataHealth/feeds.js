import { addToDate } from '@/utils/dates';

/** The kinds of record, which are also the keys of a store's two feeds. */
export const KINDS = ['traffic', 'pos'];

/**
 * Returns a feed's gaps, newest first: `{from, to}` for each run of missing days, with
 * `partialDay` added for a day that lacks only some hours. A closed day does not end a run.
 */
export function listGaps({ days, partialDays }, firstDate) {
  const gaps = [];
  let missingRun = null;
  days.forEach((status, index) => {
    const date = addToDate(firstDate, index);
    if (status === 'missing' && missingRun) {
      missingRun.to = date;
    } else if (status === 'missing') {
      missingRun = { from: date, to: date };
      gaps.push(missingRun);
    } else if (status !== 'closed') {
      missingRun = null;
    }
    if (status === 'partial') {
      const partialDay = partialDays.find(day => day.date === date);
      gaps.push({ from: date, to: date, partialDay });
    }
  });
  return gaps.reverse();
}
