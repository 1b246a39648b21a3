import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { STALE_AFTER_SEC } from '@/store/api/api';

/** Refetches a stale `query` when its screen, which stays mounted while hidden, is shown again. */
export function useRefetchOnScreenFocus(query) {
  const navigation = useNavigation();
  const refetchIfStale = useEffectEvent(() => {
    if (query && Date.now() - query.startedTimeStamp > STALE_AFTER_SEC * 1000) {
      query.refetch();
    }
  });
  useEffect(
    () => navigation.addListener('focus', () => refetchIfStale()),
    [navigation],
  );
}
