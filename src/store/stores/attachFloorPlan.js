import { storesApi } from './storesApi';

/**
 * A thunk that makes an uploaded file a store's floor plan. An update replaces every field of
 * the store, so it repeats the server's current values, not cached or edited ones.
 */
export function attachFloorPlan(id, floorPlanFileId) {
  const { getStore, updateStore } = storesApi.endpoints;
  return async dispatch => {
    const { name, timeZone, currency, openingHours } = await dispatch(
      getStore.initiate({ id }, { forceRefetch: true, subscribe: false }),
    ).unwrap();
    await dispatch(
      updateStore.initiate({
        id,
        name,
        timeZone,
        currency,
        openingHours,
        floorPlanFileId,
      }),
    ).unwrap();
  };
}
