import { api, callOperation, invalidateOnSuccess } from '../api/api';
import { addLiveRefresh } from '../live/addLiveRefresh';
import { defineFiguresQuery } from '../metrics/metricsApi';

export const EVENT_LIST_TAG = { type: 'Event', id: 'list' };

function defineListQuery(operation) {
  return {
    query: callOperation(operation),
    providesTags: [EVENT_LIST_TAG],
    extraOptions: { isCached: true },
  };
}

function defineEffectQuery(operation) {
  return {
    ...defineFiguresQuery(operation),
    providesTags: ['Figures', 'Event'],
  };
}

const eventsApi = api.injectEndpoints({
  endpoints: build => ({
    listEvents: build.query(defineListQuery('listEvents')),
    listEventMarkers: build.query(defineListQuery('listEventMarkers')),
    listEventLifts: build.query(defineEffectQuery('listEventLifts')),
    getEventEffect: build.query({
      ...defineFiguresQuery('getEventEffect'),
      providesTags: effect => [
        'Figures',
        'Event',
        ...(effect?.baselineEvents ?? []).map(({ id }) => ({
          type: 'Event',
          id,
        })),
      ],
    }),
    getControlEffect: build.query(defineEffectQuery('getControlEffect')),
    createEvent: build.mutation({
      query: callOperation('createEvent'),
      invalidatesTags: invalidateOnSuccess('Event'),
    }),
    updateEvent: build.mutation({
      query: callOperation('updateEvent'),
      invalidatesTags: invalidateOnSuccess('Event'),
    }),
    deleteEvent: build.mutation({
      query: callOperation('deleteEvent'),
      // The whole type would also request the effect of the deleted event.
      invalidatesTags: (_result, error, { id }) =>
        error ? [] : [EVENT_LIST_TAG, { type: 'Event', id }],
    }),
  }),
});

export const {
  useCreateEventMutation,
  useDeleteEventMutation,
  useListEventMarkersQuery,
  useListEventsQuery,
  useUpdateEventMutation,
} = eventsApi;
export const useGetControlEffectQuery = addLiveRefresh(
  eventsApi.useGetControlEffectQuery,
);
export const useGetEventEffectQuery = addLiveRefresh(
  eventsApi.useGetEventEffectQuery,
);
export const useListEventLiftsQuery = addLiveRefresh(
  eventsApi.useListEventLiftsQuery,
);
