import type { Point } from '@/domain/schemas/play';

export const PLAYBACK_SPEEDS = [0.5, 1, 2];

/** One eased run along `points`, which are equally spaced. `startMs` is from the scene's start. */
export interface TrackSegment {
  startMs: number;
  durationMs: number;
  points: Point[];
}

/** A point that rests at `start`, then follows `segments` in time order. */
export interface Track {
  start: Point;
  segments: TrackSegment[];
}

export interface SceneTimeline {
  startMs: number;
  durationMs: number;
  /** Court positions in metres, in token order. */
  tokenTracks: Track[];
  /** How far from its position the ball is drawn, in metres. */
  ballOffsetTrack: Track;
}

/** Plain data, so that it can be copied to the UI thread. */
export interface Timeline {
  durationMs: number;
  ballIndex: number | null;
  scenes: SceneTimeline[];
}
