import { useEffect, useMemo } from 'react';
import { getPageItems } from '@/store/api/getPageItems';
import { useListTransactionsInfiniteQuery } from '@/store/transactions/transactionsApi';
import { getClipPosition } from '@/utils/clips';

/** Returns all receipts during `clip`, oldest first and with their `positionSec`; undefined until loaded. */
export function useClipReceipts(clip) {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } =
    useListTransactionsInfiniteQuery({
      storeId: clip.storeId,
      clipId: clip.id,
    });

  useEffect(() => {
    if (data && hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [data, fetchNextPage, hasNextPage, isError, isFetching]);

  return useMemo(
    () =>
      data &&
      getPageItems(data)
        .map(receipt => ({
          ...receipt,
          positionSec: getClipPosition(clip, receipt.time),
        }))
        .reverse(),
    [clip, data],
  );
}
