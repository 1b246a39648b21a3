import { useGetStoreDirectoryQuery } from '@/store/stores/storesApi';

/** Returns the store of `job`, or undefined once that store is deleted. */
export function useJobStore(job) {
  const { data } = useGetStoreDirectoryQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  return data?.items.find(store => store.id === job.storeId);
}
