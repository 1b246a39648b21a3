import { api, callOperation } from '../api/api';
import { addLiveRefresh } from '../live/addLiveRefresh';
import { defineFiguresQuery } from '../metrics/metricsApi';

export const areasApi = api.injectEndpoints({
  endpoints: build => ({
    listAreas: build.query({
      query: callOperation('listAreas'),
      providesTags: ['Area'],
    }),
    getHeatMap: build.query(defineFiguresQuery('getHeatMap')),
    applyAreaChanges: build.mutation({
      query: callOperation('applyAreaChanges'),
      invalidatesTags(_result, error) {
        if (!error) {
          return ['Area', 'Figures'];
        }
        // The name belongs to an area that another admin saved meanwhile.
        return error.code === 'areaNameTaken' ? ['Area'] : [];
      },
    }),
  }),
});

export const { useApplyAreaChangesMutation, useListAreasQuery } = areasApi;
export const useGetHeatMapQuery = addLiveRefresh(areasApi.useGetHeatMapQuery);
