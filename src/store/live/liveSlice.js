import { createSlice } from '@reduxjs/toolkit';

export const liveSlice = createSlice({
  name: 'live',
  initialState: { isConnected: false },
  reducers: {
    liveConnectionChanged(state, { payload }) {
      state.isConnected = payload.isConnected;
    },
  },
  selectors: {
    selectIsLive: state => state.isConnected,
  },
});

export const { liveConnectionChanged } = liveSlice.actions;
export const { selectIsLive } = liveSlice.selectors;
