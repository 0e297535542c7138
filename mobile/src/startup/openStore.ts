import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { cache } from '../api/core/cache';
import { savesRecords } from '../api/core/savedRoutes';
import { currentQuestion } from '../lib/confirm';
import { currentToast } from '../lib/toast';
import { runWipers } from '../lib/wipe';
import { type AppStore, reducers } from '../store';
import { SIGNED_OUT, type SignIn } from '../store/auth';
import { savedWiped } from '../store/saved';
import { readSignIn } from '../store/secureStore';

/** What was loaded under one role is not the next role's to see. */
const ownerOf = (signIn: SignIn | null): string | null => signIn && `${signIn.id} ${signIn.user.role}`;

/** Creates the store, filled with what the device kept from the last launch. */
export async function openStore(): Promise<AppStore> {
  const signIn = await readSignIn();
  const store = configureStore({
    reducer: { ...reducers, cache: cache.reducer },
    preloadedState: { auth: { ...SIGNED_OUT, signIn } },
    // These checks walk the whole cache at every action, and uploads pass files through.
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }).concat(cache.middleware),
    devTools: false,
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const started = persistStore(store, null, () => resolve(started));
  });

  function wipe(): void {
    store.dispatch(cache.util.resetApiState());
    store.dispatch(savedWiped());
    currentToast.set(null);
    currentQuestion.get()?.respond(false);
    void persistor.flush();
    void runWipers();
  }

  let owner = ownerOf(signIn);
  store.subscribe(() => {
    const previous = owner;
    owner = ownerOf(store.getState().auth.signIn);
    if (previous && previous !== owner) wipe();
  });
  // The app may have been killed halfway through a sign-out, and a phone can show staff a PDF only from a file.
  if (!signIn || !savesRecords(signIn.user)) wipe();

  return store;
}
