import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './auth';

const NONE_CHOSEN: Record<string, string | undefined> = {};

/** The holder whose figures are on view, by client. It is not stored, so the app always opens on everyone's. */
export const chosenHolders = createSlice({
  name: 'chosenHolders',
  initialState: NONE_CHOSEN,
  reducers: {
    holderChosen(state, { payload }: PayloadAction<{ clientId: string; holderId: string | undefined }>) {
      state[payload.clientId] = payload.holderId;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => NONE_CHOSEN),
});

export const { holderChosen } = chosenHolders.actions;
