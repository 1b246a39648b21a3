import pick from 'lodash/pick';
import { api, callOperation } from '../api/api';
import { addLiveRefresh } from '../live/addLiveRefresh';
import { defineFiguresQuery } from '../metrics/metricsApi';

/** A report carries its `params`, because it stays on screen while the next one loads. */
function defineReportQuery(operation) {
  return {
    ...defineFiguresQuery(operation),
    transformResponse: (report, _meta, params) => ({ ...report, params }),
  };
}

const analyticsApi = api.injectEndpoints({
  endpoints: build => ({
    getMetrics: build.query(defineReportQuery('getMetrics')),
    getRanking: build.query(defineReportQuery('getRanking')),
    getPeakHours: build.query(defineReportQuery('getPeakHours')),
    getForecast: build.query(defineFiguresQuery('getForecast')),
    // The rule that shifts a range exists only on the server.
    getComparisonRange: build.query({
      query: callOperation('getMetrics'),
      transformResponse: ({ comparison }) => pick(comparison, 'from', 'to'),
    }),
  }),
});

export const { useGetComparisonRangeQuery } = analyticsApi;
export const useGetForecastQuery = addLiveRefresh(
  analyticsApi.useGetForecastQuery,
);
export const useGetMetricsQuery = addLiveRefresh(
  analyticsApi.useGetMetricsQuery,
);
export const useGetPeakHoursQuery = addLiveRefresh(
  analyticsApi.useGetPeakHoursQuery,
);
export const useGetRankingQuery = addLiveRefresh(
  analyticsApi.useGetRankingQuery,
);
