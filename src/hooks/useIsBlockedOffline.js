import { useSelector } from 'react-redux';
import { selectIsOffline } from '@/store/network/networkSlice';

/** Whether a control must be disabled now, given whether it needs the network. */
export function useIsBlockedOffline(requiresNetwork) {
  return useSelector(
    state => Boolean(requiresNetwork) && selectIsOffline(state),
  );
}
