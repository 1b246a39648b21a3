import intersection from 'lodash/intersection';
import { serializeImport } from '@/csv/batches';
import { forEachInSlices, yieldToEventLoop } from '@/csv/timeSlicing';
import { getLocalDate, MAX_YEAR, MIN_YEAR } from '@/utils/dates';
import { areasApi } from '../areas/areasApi';
import {
  importsApi,
  isJobRunning,
  JOB_POLLING_INTERVAL_MS,
} from './importsApi';

const UNCACHED = { subscribe: false, forceRefetch: true };
const UTC_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

const { createImport, getImport, getRecordSummary } = importsApi.endpoints;

export function fetchAreaNames(storeId) {
  return async dispatch => {
    const { items } = await dispatch(
      areasApi.endpoints.listAreas.initiate({ id: storeId }, UNCACHED),
    ).unwrap();
    return items.map(area => area.name);
  };
}

async function collectLocalDates(rows, timeZone) {
  const dates = new Set();
  await forEachInSlices(rows, ({ periodStart, parseError }) => {
    if (periodStart && !parseError) {
      dates.add(
        UTC_OFFSET.test(periodStart)
          ? getLocalDate(periodStart, timeZone)
          : periodStart.slice(0, 10),
      );
    }
  });
  return [...dates]
    .filter(date => date >= `${MIN_YEAR}` && date < `${MAX_YEAR + 1}`)
    .sort();
}

/** Resolves with the dates of the traffic `rows` on which `store` already has traffic. */
export function fetchOverlappingDates(store, rows) {
  return async dispatch => {
    const dates = await collectLocalDates(rows, store.timeZone);
    if (dates.length === 0) {
      return [];
    }
    const params = { id: store.id, from: dates[0], to: dates.at(-1) };
    const { traffic } = await dispatch(
      getRecordSummary.initiate(params, UNCACHED),
    ).unwrap();
    return intersection(dates, traffic.dates);
  };
}

/** Creates an import job, reports each status to `onStatus`, and resolves with the finished job. */
export function runImportJob({ idempotencyKey, ...request }, onStatus) {
  return async dispatch => {
    onStatus('parsing');
    const json = await serializeImport(request);
    await yieldToEventLoop();
    let job = await dispatch(
      createImport.initiate({ json, idempotencyKey }, { track: false }),
    ).unwrap();
    while (isJobRunning(job)) {
      onStatus(job.status);
      await new Promise(resolve =>
        setTimeout(resolve, JOB_POLLING_INTERVAL_MS),
      );
      job = await dispatch(
        getImport.initiate({ id: job.id }, UNCACHED),
      ).unwrap();
    }
    dispatch(importsApi.util.invalidateTags(['Import', 'Figures']));
    return job;
  };
}
