import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Play, Point, TokenKind } from '@/domain/schemas/play';
import { DEFAULT_DRAWING_STYLE, type DrawingStyle, type ToolId } from '@/domain/tools/tool';
import { libraryLoaded } from '@/store/loadActions';
import { viewChanged } from '@/store/plays/playsSlice';
import {
  createUndoHistory,
  recordStep,
  redoStep,
  undoStep,
  type UndoHistory,
} from '@/store/undoHistory';

import {
  editApplied,
  editRedone,
  editUndone,
  type PlayRevision,
  type Selection,
} from './editActions';

export type PlacementKind = TokenKind | 'TEXT';

type BoardSheet =
  | { kind: 'scene' | 'style' | 'drawing' | 'defence' | 'lineup' | 'formation' }
  | { kind: 'option'; optionId: string }
  | { kind: 'token'; tokenId: string }
  | { kind: 'newText'; centre: Point };

/** The editing session of the play that is open on the Board. None of it is stored. */
interface BoardState {
  playId: string | null;
  /** A quick board, which joins the library with its first edit. */
  draftPlay: Play | null;
  /** An index into the play's `scenes`, which hold the scenes of every option. */
  sceneIndex: number;
  /** The option that follows the shared scenes. An id that the play lacks means its first option. */
  optionId: string | null;
  toolId: ToolId;
  /** What a tap adds in Add to court mode, or null outside that mode. */
  placementKind: PlacementKind | null;
  style: DrawingStyle;
  selection: Selection | null;
  sheet: BoardSheet | null;
  history: UndoHistory<PlayRevision>;
  playbackStatus: 'stopped' | 'playing' | 'paused';
  playbackSpeed: number;
}

const initialState: BoardState = {
  playId: null,
  draftPlay: null,
  sceneIndex: 0,
  optionId: null,
  toolId: 'MOVE',
  placementKind: null,
  style: DEFAULT_DRAWING_STYLE,
  selection: null,
  sheet: null,
  history: createUndoHistory(),
  playbackStatus: 'stopped',
  playbackSpeed: 1,
};

function showRevision(state: BoardState, { content, sceneIndex }: PlayRevision): void {
  const scene = content.scenes[sceneIndex];
  const selectedDrawing = scene?.drawings.find(({ id }) => id === state.selection?.drawingId);
  state.selection = selectedDrawing ? { drawingId: selectedDrawing.id } : null;
  state.sceneIndex = sceneIndex;
  state.optionId = scene?.optionId ?? state.optionId;
  state.playbackStatus = 'stopped';
}

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    boardOpened: (state, { payload: playId }: PayloadAction<string>) =>
      state.playId === playId ? state : { ...initialState, playId },
    draftOpened: (_state, { payload: draftPlay }: PayloadAction<Play>) => ({
      ...initialState,
      playId: draftPlay.id,
      draftPlay,
    }),
    boardClosed: (state, action: PayloadAction<string>) =>
      state.playId === action.payload ? initialState : state,
    sceneSelected(state, action: PayloadAction<number>) {
      state.sceneIndex = action.payload;
      state.selection = null;
      state.playbackStatus = 'stopped';
    },
    optionSelected(state, action: PayloadAction<{ optionId: string; sceneIndex: number }>) {
      state.optionId = action.payload.optionId;
      state.sceneIndex = action.payload.sceneIndex;
      state.selection = null;
      state.playbackStatus = 'stopped';
    },
    toolSelected(state, action: PayloadAction<ToolId>) {
      state.toolId = action.payload;
      state.placementKind = null;
      state.selection = null;
      state.playbackStatus = 'stopped';
    },
    placementKindSelected(state, action: PayloadAction<PlacementKind | null>) {
      state.placementKind = action.payload;
      state.selection = null;
      state.playbackStatus = 'stopped';
    },
    styleChanged(state, action: PayloadAction<Partial<DrawingStyle>>) {
      state.style = { ...state.style, ...action.payload };
    },
    drawingSelected(state, { payload: drawingId }: PayloadAction<string | null>) {
      state.selection = drawingId === null ? null : { drawingId };
    },
    sheetOpened(state, { payload: sheet }: PayloadAction<BoardSheet>) {
      state.sheet = sheet;
      if (sheet.kind === 'option') state.optionId = sheet.optionId;
      state.playbackStatus = 'stopped';
    },
    sheetClosed(state) {
      state.sheet = null;
    },
    playbackStarted(state, action: PayloadAction<{ sceneIndex: number }>) {
      state.sceneIndex = action.payload.sceneIndex;
      state.placementKind = null;
      state.selection = null;
      state.playbackStatus = 'playing';
    },
    playbackPaused(state) {
      state.playbackStatus = 'paused';
    },
    playbackStopped(state) {
      state.playbackStatus = 'stopped';
    },
    /** The clock has stopped: at the end of the play, unless the coach paused it. */
    playbackEnded(state) {
      if (state.playbackStatus === 'playing') state.playbackStatus = 'stopped';
    },
    playbackSceneReached(state, action: PayloadAction<number>) {
      state.sceneIndex = action.payload;
    },
    playbackSpeedChanged(state, action: PayloadAction<number>) {
      state.playbackSpeed = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(libraryLoaded, () => initialState)
      .addCase(viewChanged, (state, { payload: { courtSide } }) => {
        if (state.draftPlay) state.draftPlay.courtSide = courtSide;
      })
      .addCase(editApplied, (state, { payload: { edit, selection } }) => {
        recordStep(state.history, edit);
        showRevision(state, edit.after);
        state.draftPlay = null;
        if (selection) state.selection = selection;
      })
      .addCase(editUndone, (state, { payload: { edit } }) => {
        undoStep(state.history);
        showRevision(state, edit.before);
      })
      .addCase(editRedone, (state, { payload: { edit } }) => {
        redoStep(state.history);
        showRevision(state, edit.after);
      });
  },
});

export const {
  boardOpened,
  draftOpened,
  boardClosed,
  sceneSelected,
  optionSelected,
  toolSelected,
  placementKindSelected,
  styleChanged,
  drawingSelected,
  sheetOpened,
  sheetClosed,
  playbackStarted,
  playbackPaused,
  playbackStopped,
  playbackEnded,
  playbackSceneReached,
  playbackSpeedChanged,
} = boardSlice.actions;
