import { useMemo } from 'react';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';

/** Returns a Map from id to name of the stores that the signed-in member may see. */
export function useStoreNames() {
  const { stores } = useStoreDirectory();
  return useMemo(
    () => new Map(stores.map(({ id, name }) => [id, name])),
    [stores],
  );
}
