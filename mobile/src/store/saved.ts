import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recordIdsIn } from '../lib/recordIds';

export interface SavedResponse {
  /** The user who was sent it. */
  owner: string;
  data: unknown;
  loadedAt: number;
}

export interface SavedState {
  /** By address. */
  responses: Record<string, SavedResponse>;
}

const NOTHING_SAVED: SavedState = { responses: {} };

/** The last good response of each read that is kept for offline use. A screen shows it until a newer one arrives. */
export const saved = createSlice({
  name: 'saved',
  initialState: NOTHING_SAVED,
  reducers: {
    responseArrived(state, { payload: { url, ...response } }: PayloadAction<SavedResponse & { url: string }>) {
      state.responses[url] = response;
    },
    /** Erases the response at this address, and all others about the same record. */
    readRefused(state, { payload: refused }: PayloadAction<string>) {
      const ids = recordIdsIn(refused);
      for (const url of Object.keys(state.responses)) {
        if (url === refused || ids.some((id) => url.includes(id))) delete state.responses[url];
      }
    },
    savedWiped: () => NOTHING_SAVED,
  },
});

export const { responseArrived, readRefused, savedWiped } = saved.actions;
