import { createSlice } from '@reduxjs/toolkit';

export const liveSlice = createSlice({
  name: 'live',
  initialState: { isConnected: false, changedAt: 0, changedAtByStoreId: {} },
  reducers: {
    liveConnectionChanged(state, { payload }) {
      state.isConnected = payload.isConnected;
    },
    allFiguresChanged(state, { payload: { changedAt } }) {
      state.changedAt = changedAt;
      state.changedAtByStoreId = {};
    },
    storeFiguresChanged(state, { payload: { storeIds, changedAt } }) {
      for (const storeId of storeIds) {
        state.changedAtByStoreId[storeId] = changedAt;
      }
    },
  },
  selectors: {
    selectIsLive: state => state.isConnected,
    selectFiguresChangedAt: (state, storeId) =>
      state.changedAtByStoreId[storeId] ?? state.changedAt,
  },
});

export const { allFiguresChanged, liveConnectionChanged, storeFiguresChanged } =
  liveSlice.actions;
export const { selectFiguresChangedAt, selectIsLive } = liveSlice.selectors;
