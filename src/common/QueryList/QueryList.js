import { FlashList } from '@shopify/flash-list';
import { useRefreshControl } from '@/hooks/useRefreshControl';

// FlashList would otherwise scroll to follow a row that sorting or filtering has moved.
const NO_POSITION_KEEPING = { disabled: true };

/** A screen's FlashList, which refetches `query`, if given, when it is pulled down. */
export default function QueryList({ query, ...listProps }) {
  return (
    <FlashList
      refreshControl={useRefreshControl(query)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_KEEPING}
      {...listProps}
    />
  );
}
