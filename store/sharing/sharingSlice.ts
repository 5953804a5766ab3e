import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PublishedLink } from '@/domain/sharing/links';

/** An offer to repeat a change to some plays in the collection links that hold copies of them. */
export interface CollectionLinksOffer {
  change: 'namesHidden' | 'sharingStopped' | 'deleted';
  playIds: string[];
  links: PublishedLink[];
  /** False if one of `links` could not be downloaded, and so only may show the plays. */
  isConfirmed: boolean;
}

interface SharingState {
  /** The plays and collections whose link has an update in flight. */
  updatingSubjectIds: string[];
  /** The coach answers them in order. */
  offers: CollectionLinksOffer[];
}

const initialState: SharingState = { updatingSubjectIds: [], offers: [] };

export const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    linkUpdateStarted(state, action: PayloadAction<string>) {
      state.updatingSubjectIds.push(action.payload);
    },
    linkUpdateFinished(state, action: PayloadAction<string>) {
      state.updatingSubjectIds = state.updatingSubjectIds.filter((id) => id !== action.payload);
    },
    offerAdded(state, action: PayloadAction<CollectionLinksOffer>) {
      state.offers.push(action.payload);
    },
    offerAnswered(state) {
      state.offers.shift();
    },
  },
  selectors: {
    selectIsLinkUpdating: (state, subjectId: string) =>
      state.updatingSubjectIds.includes(subjectId),
  },
});

export const { linkUpdateStarted, linkUpdateFinished, offerAdded, offerAnswered } =
  sharingSlice.actions;
export const { selectIsLinkUpdating } = sharingSlice.selectors;
