import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_DRAWING_STYLE, type DrawingStyle, type ToolId } from '@/domain/tools/tool';
import { libraryLoaded } from '@/store/loadActions';
import {
  createUndoHistory,
  recordStep,
  redoStep,
  undoStep,
  type UndoHistory,
} from '@/store/undoHistory';

import { editApplied, editRedone, editUndone, type PlayRevision } from './editActions';

/** The editing session of the play that is open on the Board. None of it is stored. */
interface BoardState {
  playId: string | null;
  sceneIndex: number;
  toolId: ToolId;
  style: DrawingStyle;
  selectedDrawingId: string | null;
  history: UndoHistory<PlayRevision>;
  playbackStatus: 'stopped' | 'playing' | 'paused';
  playbackSpeed: number;
}

const initialState: BoardState = {
  playId: null,
  sceneIndex: 0,
  toolId: 'MOVE',
  style: DEFAULT_DRAWING_STYLE,
  selectedDrawingId: null,
  history: createUndoHistory(),
  playbackStatus: 'stopped',
  playbackSpeed: 1,
};

function showScene(state: BoardState, sceneIndex: number): void {
  if (sceneIndex !== state.sceneIndex) state.selectedDrawingId = null;
  state.sceneIndex = sceneIndex;
  state.playbackStatus = 'stopped';
}

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    boardOpened: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      playId: action.payload,
    }),
    boardClosed: (state, action: PayloadAction<string>) =>
      state.playId === action.payload ? initialState : state,
    sceneSelected(state, action: PayloadAction<number>) {
      showScene(state, action.payload);
    },
    toolSelected(state, action: PayloadAction<ToolId>) {
      state.toolId = action.payload;
      state.selectedDrawingId = null;
    },
    styleChanged(state, action: PayloadAction<Partial<DrawingStyle>>) {
      state.style = { ...state.style, ...action.payload };
    },
    drawingSelected(state, action: PayloadAction<string | null>) {
      state.selectedDrawingId = action.payload;
    },
    playbackStarted(state, action: PayloadAction<{ sceneIndex: number }>) {
      state.sceneIndex = action.payload.sceneIndex;
      state.selectedDrawingId = null;
      state.playbackStatus = 'playing';
    },
    playbackPaused(state) {
      state.playbackStatus = 'paused';
    },
    playbackStopped(state) {
      state.playbackStatus = 'stopped';
    },
    playbackSceneReached(state, action: PayloadAction<number>) {
      // The UI thread sends this action, so it can arrive after playback has stopped.
      if (state.playbackStatus !== 'stopped') state.sceneIndex = action.payload;
    },
    playbackSpeedChanged(state, action: PayloadAction<number>) {
      state.playbackSpeed = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(libraryLoaded, () => initialState)
      .addCase(editApplied, (state, { payload: { edit } }) => {
        recordStep(state.history, edit);
        showScene(state, edit.after.sceneIndex);
      })
      .addCase(editUndone, (state, { payload: { edit } }) => {
        undoStep(state.history);
        showScene(state, edit.before.sceneIndex);
      })
      .addCase(editRedone, (state, { payload: { edit } }) => {
        redoStep(state.history);
        showScene(state, edit.after.sceneIndex);
      });
  },
});

export const {
  boardOpened,
  boardClosed,
  sceneSelected,
  toolSelected,
  styleChanged,
  drawingSelected,
  playbackStarted,
  playbackPaused,
  playbackStopped,
  playbackSceneReached,
  playbackSpeedChanged,
} = boardSlice.actions;
