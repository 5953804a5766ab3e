import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Library } from '@/domain/schemas/library';
import type { Play } from '@/domain/schemas/play';
import { editApplied, editRedone, editUndone } from '@/store/board/editActions';
import { libraryLoaded } from '@/store/loadActions';

type Publication = Pick<Play, 'publicId' | 'publishedAt'>;

const initialState: Library['plays'] = {};

export const playsSlice = createSlice({
  name: 'plays',
  initialState,
  reducers: {
    playAdded(state, action: PayloadAction<Play>) {
      state[action.payload.id] = action.payload;
    },
    /** Screens dispatch `deletePlays`, which also stops the play's link. */
    playRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
    /** Sets tags by play id. Tagging is not an edit, so it leaves `updatedAt` unchanged. */
    tagsChanged(state, action: PayloadAction<Record<string, string[]>>) {
      for (const [playId, tags] of Object.entries(action.payload)) {
        const play = state[playId];
        if (play) play.tags = tags;
      }
    },
    /** Publishing is not an edit: it leaves `updatedAt` and the undo history unchanged. */
    publicationChanged(state, action: PayloadAction<{ playId: string } & Partial<Publication>>) {
      const { playId, ...publication } = action.payload;
      const play = state[playId];
      if (play) Object.assign(play, publication);
    },
    /** Nor is choosing which part of the court the Board shows. */
    viewChanged(state, action: PayloadAction<{ playId: string } & Pick<Play, 'courtSide'>>) {
      const play = state[action.payload.playId];
      if (play) play.courtSide = action.payload.courtSide;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(libraryLoaded, (_state, action) => action.payload.plays)
      .addMatcher(isAnyOf(editApplied, editUndone, editRedone), (state, action) => {
        const { playId, edit, updatedAt } = action.payload;
        const { content } = editUndone.match(action) ? edit.before : edit.after;
        const play = state[playId];
        if (play) Object.assign(play, content, { updatedAt });
      });
  },
});

export const { playAdded, playRemoved, tagsChanged, publicationChanged, viewChanged } =
  playsSlice.actions;
