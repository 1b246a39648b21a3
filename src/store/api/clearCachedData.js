import { hideToast } from '@/utils/toast';
import { filtersReset } from '../filters/filtersSlice';
import { api } from './api';

/** Deletes every response and image, in memory and on the device, and the filters that refer to them. */
export function clearCachedData() {
  return (dispatch, _getState, { responseCache, services }) => {
    responseCache.clear();
    services.images.clearImageCache();
    hideToast();
    dispatch(filtersReset());
    dispatch(api.util.resetApiState());
  };
}
