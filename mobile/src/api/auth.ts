import { authRoutes, type SignedIn } from '@shared/contracts/auth';
import type { ResponseOf, Route } from '@shared/contracts/route';
import type { z } from 'zod';
import { forgetLocation } from '../lib/location';
import { signedIn, type SignIn } from '../store/auth';
import { useAppStore } from '../store/hooks';
import { writeSignIn } from '../store/secureStore';
import { mutation } from './core';
import { send, urlOf } from './core/http';
import { queueSignOut, sendPendingSignOuts } from './core/pendingSignOuts';
import { endSignIn, createSignIn, updateSignIn } from './core/signIn';

type Body<Name extends keyof typeof authRoutes> = z.input<(typeof authRoutes)[Name]['body']>;

const sendSignedOut = <R extends Route>(route: R, data: unknown): Promise<ResponseOf<R>> =>
  send({ method: route.method, url: urlOf(route.path), data });

export const requestCode = (body: Body<'requestCode'>): Promise<unknown> => sendSignedOut(authRoutes.requestCode, body);

interface SignInMethods {
  withPassword: (body: Body<'login'>) => Promise<void>;
  withCode: (body: Body<'verifyCode'>, options: { resetPassword: boolean }) => Promise<void>;
}

export function useSignIn(): SignInMethods {
  const store = useAppStore();
  const begin = async (response: SignedIn, isChoosingPassword: boolean): Promise<void> => {
    const signIn = { ...createSignIn(response), isChoosingPassword };
    await writeSignIn(signIn);
    store.dispatch(signedIn({ signIn }));
  };
  return {
    withPassword: async (body) => begin(await sendSignedOut(authRoutes.login, body), false),
    async withCode(body, { resetPassword }) {
      const response = await sendSignedOut(authRoutes.verifyCode, body);
      await begin(response, resetPassword || !response.user.hasPassword);
    },
  };
}

export function useSignOut(): () => Promise<void> {
  const store = useAppStore();
  return async () => {
    const refreshToken = store.getState().auth.signIn?.refreshToken;
    try {
      if (refreshToken) await queueSignOut(refreshToken);
    } finally {
      await endSignIn(store, { hasExpired: false });
      forgetLocation();
    }
    void sendPendingSignOuts();
  };
}

const usePasswordRoute = mutation(authRoutes.setPassword);

/** Stops asking for a password. */
export function useSettlePassword(): (change?: Pick<SignIn, 'user'>) => Promise<void> {
  const store = useAppStore();
  return async (change) => {
    const { signIn } = store.getState().auth;
    if (signIn) await updateSignIn(store, signIn.id, { ...change, isChoosingPassword: false });
  };
}

export function useSetPassword(): (body: Body<'setPassword'>) => Promise<void> {
  const setPassword = usePasswordRoute();
  const settle = useSettlePassword();
  return async (body) => settle({ user: await setPassword({ body }) });
}
