import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@shared/contracts/users';

export interface SignIn {
  /** Names one sign-in, and stays the same while its tokens rotate. */
  id: string;
  accessToken: string;
  refreshToken: string;
  /** When to renew the access token, by this device's clock. */
  renewAt: number;
  user: User;
  /** The user came in by a code and is being asked for a password. It is stored, so that a reload asks again. */
  isChoosingPassword?: boolean;
}

export interface AuthState {
  signIn: SignIn | null;
  /** The server ended the last sign-in, rather than the user. */
  hasExpired: boolean;
}

export const SIGNED_OUT: AuthState = { signIn: null, hasExpired: false };

export const auth = createSlice({
  name: 'auth',
  initialState: SIGNED_OUT,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<{ signIn: SignIn }>) => ({
      ...SIGNED_OUT,
      ...payload,
    }),
    signInRenewed(state, { payload }: PayloadAction<SignIn>) {
      state.signIn = payload;
    },
    signedOut: (_state, { payload }: PayloadAction<{ hasExpired: boolean }>) => ({ ...SIGNED_OUT, ...payload }),
  },
});

export const { signedIn, signInRenewed, signedOut } = auth.actions;
