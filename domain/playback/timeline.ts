import type { Track } from '@/domain/motion/track';

export const PLAYBACK_SPEEDS = [0.5, 1, 2];
/** The time that tokens take to fade out before a duplicated scene, and again to fade in. */
export const FADE_MS = 250;

export interface TimedAction {
  drawingIndex: number;
  startMs: number;
  endMs: number;
}

export interface BallTimeline {
  ballIndex: number;
  /** How far from its position the ball is drawn, in metres: to its holder's shoulder. */
  offsetTrack: Track;
  shots: TimedAction[];
}

/** Apart from `startMs`, every time in a scene's timeline is from the start of that scene. */
export interface SceneTimeline {
  /** The scene's index in `play.scenes`. */
  sceneIndex: number;
  startMs: number;
  durationMs: number;
  /** The unblocked actions, in list order. */
  actions: TimedAction[];
  /** Court positions in metres, in token order. */
  tokenTracks: Track[];
  balls: BallTimeline[];
  /** When the tokens, faded out, cut to their starts in the next scene. Null if they move there. */
  cutMs: number | null;
}

/** Plain data, so that it can be copied to the UI thread. */
export interface Timeline {
  durationMs: number;
  /** The shared scenes and those of one option. */
  scenes: SceneTimeline[];
}
