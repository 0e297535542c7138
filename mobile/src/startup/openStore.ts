import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { cache, SAVED_CACHE_KEY } from '../api/core/cache';
import { cacheStorage } from '../api/core/savedCache';
import { currentQuestion } from '../lib/confirm';
import { currentToast } from '../lib/toast';
import { runWipers } from '../lib/wipe';
import { type AppStore, PERSIST_OPTIONS, reducers } from '../store';
import { SIGNED_OUT } from '../store/auth';
import { readSignIn } from '../store/secureStore';

const unserialized = { serialize: false, deserialize: false };

const reducer = combineReducers({
  ...reducers,
  // RTK Query rehydrates itself in `extractRehydrationInfo`, so redux-persist must not merge over it.
  cache: persistReducer(
    {
      ...PERSIST_OPTIONS,
      key: SAVED_CACHE_KEY,
      whitelist: ['queries'],
      ...unserialized,
      storage: cacheStorage(AsyncStorage),
      stateReconciler: false,
      throttle: 500,
    },
    cache.reducer,
  ),
});

/** Creates the store, filled with what the device kept from the last launch. */
export async function openStore(): Promise<AppStore> {
  const signIn = await readSignIn();
  const store = configureStore({
    reducer,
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
    currentToast.set(null);
    currentQuestion.get()?.respond(false);
    void persistor.flush();
    void runWipers();
  }

  let owner = signIn?.id;
  store.subscribe(() => {
    const previous = owner;
    owner = store.getState().auth.signIn?.id;
    if (previous && previous !== owner) wipe();
  });
  // The app may have been killed halfway through a sign-out.
  if (!signIn) wipe();

  return store;
}
