import AsyncStorage from '@react-native-async-storage/async-storage';
import type { EnhancedStore, StateFromReducersMapObject, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { auth } from './auth';
import { chosenHolders } from './chosenHolders';
import { connection } from './connection';
import { firm } from './firm';
import { lock } from './lock';
import { preferences } from './preferences';
import { saved } from './saved';
import { savedStorage } from './savedStorage';

const PERSIST_OPTIONS = { storage: AsyncStorage, timeout: 0 };
const SAVED_OPTIONS = { storage: savedStorage, serialize: false, deserialize: false, throttle: 250 };

/** The app's own state. The API's cache reads it, so the two are joined a layer higher, in `startup/openStore`. */
export const reducers = {
  auth: auth.reducer,
  chosenHolders: chosenHolders.reducer,
  connection: connection.reducer,
  firm: persistReducer({ ...PERSIST_OPTIONS, key: 'firm' }, firm.reducer),
  lock: lock.reducer,
  preferences: persistReducer({ ...PERSIST_OPTIONS, key: 'preferences' }, preferences.reducer),
  saved: persistReducer({ ...PERSIST_OPTIONS, ...SAVED_OPTIONS, key: 'saved' }, saved.reducer),
};

export type RootState = StateFromReducersMapObject<typeof reducers>;
export type AppStore = { dispatch: ThunkDispatch<RootState, unknown, UnknownAction> } & EnhancedStore<RootState>;
