import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** The id of a store or of a store group; null selects all stores. */
  selectionId: null,
  /** `{preset}`, which follows the current date, or a fixed `{from, to}`. */
  range: { preset: 'last28Days' },
  /** Until the member picks a range, the year view shows the whole current year. */
  hasPickedRange: false,
  /** Null lets the server choose among the selection's currencies. */
  currency: null,

  // Analytics
  segment: 'trend',
  metric: 'traffic',
  granularity: 'day',
  compare: 'previousPeriod',
  /** Stores are ranked by the metric's `value` or by its `change`. */
  rankingBasis: 'value',
  isLikeForLike: false,
};

/** The filters that persist across the segments and tabs. */
export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    filtersChanged: (state, { payload }) => ({
      ...state,
      ...payload,
      hasPickedRange: state.hasPickedRange || 'range' in payload,
    }),
    selectionChanged: (state, { payload: selectionId }) => ({
      ...state,
      selectionId,
      currency: null,
    }),
    filtersReset: () => initialState,
  },
  selectors: {
    selectFilters: state => state,
  },
});

export const { filtersChanged, filtersReset, selectionChanged } =
  filtersSlice.actions;
export const { selectFilters } = filtersSlice.selectors;
