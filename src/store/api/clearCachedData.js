import { hideToast } from '@/utils/toast';
import { filtersReset } from '../filters/filtersSlice';
import { api } from './api';

/** Deletes every response, in memory and on the device, and the filters that refer to them. */
export function clearCachedData() {
  return (dispatch, _getState, { responseCache }) => {
    responseCache.clear();
    hideToast();
    dispatch(filtersReset());
    dispatch(api.util.resetApiState());
  };
}
