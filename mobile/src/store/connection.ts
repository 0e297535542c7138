import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connection = createSlice({
  name: 'connection',
  // `wakeUps` counts returns to the network or the foreground; what is on screen reloads at each.
  initialState: { isOnline: true, wakeUps: 0 },
  reducers: {
    reachabilityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      if (isOnline && !state.isOnline) state.wakeUps += 1;
      state.isOnline = isOnline;
    },
    wokeUp(state) {
      state.wakeUps += 1;
    },
  },
});

export const { reachabilityChanged, wokeUp } = connection.actions;
