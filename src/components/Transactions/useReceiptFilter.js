import { useState } from 'react';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useToday } from '@/hooks/useToday';
import { resolveRange } from '@/utils/dateRanges';

const SEARCH_DELAY_MS = 300;

/**
 * Holds the toolbar's values, and derives the API's `params` from them. A search covers all
 * dates, since whoever has a receipt's number rarely knows its day.
 */
export function useReceiptFilter(store, { date, clip: initialClip }) {
  const today = useToday([store]);
  const [range, setRange] = useState(
    date && date !== today ? { from: date, to: date } : { preset: 'today' },
  );
  const [clip, setClip] = useState(initialClip);
  const [register, setRegister] = useState();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const period = clip ? { clipId: clip.id } : resolveRange(range, today);

  return {
    params: { storeId: store.id, register, ...(search ? { search } : period) },
    today,
    range,
    setRange,
    clip,
    clearClip: () => setClip(undefined),
    setRegister,
    searchText,
    setSearchText,
  };
}
