import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './auth';

/** Whether the owner has shown who they are since the app was launched or last left alone. */
export const lock = createSlice({
  name: 'lock',
  initialState: { isProven: false },
  reducers: {
    ownerProven: () => ({ isProven: true }),
    leftAlone: () => ({ isProven: false }),
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => ({ isProven: true })),
});

export const { ownerProven, leftAlone } = lock.actions;
