import { createCollection } from './collection';

export function buildImportJob(fields) {
  return {
    id: 'import-1',
    storeId: 'store-1',
    kind: 'traffic',
    fileName: 'traffic.csv',
    status: 'done',
    rowCount: 1,
    accepted: 1,
    rejected: 0,
    refundCount: 0,
    firstDate: '2027-01-07',
    lastDate: '2027-01-08',
    hasOnlyAreaTraffic: false,
    createdAt: '2027-01-09T14:40:00Z',
    errors: [],
    ...fields,
  };
}

/**
 * A new job accepts every row, unless `state.importOutcome` (fields of a job) says otherwise.
 * `state.trafficDates` lists the dates on which every store has traffic.
 */
export function createImportOperations(state) {
  const jobs = createCollection(state, 'importJobs', buildImportJob);

  return {
    getImport: jobs.get,
    listImports({ cursor, limit }) {
      const newestFirst = [...state.importJobs].reverse();
      const start = newestFirst.findIndex(job => job.id === cursor) + 1;
      const items = newestFirst.slice(start, start + limit);
      const hasMore = start + limit < newestFirst.length;
      return { items, nextCursor: hasMore ? items.at(-1).id : undefined };
    },
    createImport({ json }) {
      const { storeId, kind, fileName, rows } = JSON.parse(json);
      return jobs.create({
        storeId,
        kind,
        fileName,
        rowCount: rows.length,
        accepted: rows.length,
        ...state.importOutcome,
      });
    },
    getRecordSummary({ from, to }) {
      const dates = (state.trafficDates ?? []).filter(
        date => date >= from && date <= to,
      );
      return {
        traffic: { count: dates.length, dates },
        pos: { count: 0, dates: [] },
      };
    },
  };
}
