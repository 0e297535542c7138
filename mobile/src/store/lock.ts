import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './auth';

/** Whether the owner has shown who they are since the app was launched or last left alone. */
export const lock = createSlice({
  name: 'lock',
  initialState: { isUnlocked: false },
  reducers: {
    unlocked: () => ({ isUnlocked: true }),
    lockTimedOut: () => ({ isUnlocked: false }),
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => ({ isUnlocked: true })),
});

export const { unlocked, lockTimedOut } = lock.actions;
