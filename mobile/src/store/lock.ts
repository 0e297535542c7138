import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './auth';

/** Whether the user has unlocked the app since it was launched or the lock last timed out. */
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
