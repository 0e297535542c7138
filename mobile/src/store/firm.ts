import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Firm, UNNAMED_FIRM } from '@shared/contracts/firm';

/** It is public, so the device keeps it through a sign-out, for the sign-in screen. */
export const firm = createSlice({
  name: 'firm',
  initialState: UNNAMED_FIRM,
  reducers: { firmLoaded: (_state, { payload }: PayloadAction<Firm>) => payload },
});

export const { firmLoaded } = firm.actions;
