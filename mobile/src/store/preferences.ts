import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  hideAmounts: boolean;
  biometricLock: boolean;
  boardLayout?: 'lanes' | 'table';
}

const initialState: Preferences = { theme: 'system', hideAmounts: false, biometricLock: false };

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferences.actions;
