import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type LinkRequest = 'publish' | 'unpublish';

/** The request in flight for each play, by play id. The link's controls are disabled during it. */
const initialState: Record<string, LinkRequest> = {};

export const linkRequestsSlice = createSlice({
  name: 'linkRequests',
  initialState,
  reducers: {
    linkRequestStarted(state, action: PayloadAction<{ playId: string; request: LinkRequest }>) {
      state[action.payload.playId] = action.payload.request;
    },
    linkRequestFinished(state, action: PayloadAction<{ playId: string }>) {
      delete state[action.payload.playId];
    },
  },
});

export const { linkRequestStarted, linkRequestFinished } = linkRequestsSlice.actions;
