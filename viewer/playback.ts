import { getLastItem } from '@/domain/arrays';
import { getSceneTimelineAt } from '@/domain/playback/sampleTimeline';
import type { Timeline } from '@/domain/playback/timeline';

/** A hidden tab gets no frames. The limit makes playback resume where the tab was left. */
const MAX_FRAME_INTERVAL_MS = 250;

/** The playback clock. The court, the caption and the controls each subscribe to it. */
export class Playback {
  readonly timeline: Timeline;
  timeMs = 0;
  speed = 1;
  private frameRequestId: number | null = null;
  private readonly listeners: (() => void)[] = [];

  constructor(timeline: Timeline) {
    this.timeline = timeline;
  }

  get isPlaying(): boolean {
    return this.frameRequestId !== null;
  }

  get isAtEnd(): boolean {
    return this.timeMs >= this.timeline.durationMs;
  }

  get sceneIndex(): number {
    return getSceneTimelineAt(this.timeline, this.timeMs).sceneIndex;
  }

  get sceneLabel(): string {
    return `Scene ${this.sceneIndex + 1} of ${this.timeline.scenes.length}`;
  }

  /** Calls `listener` now and after every change. */
  subscribe(listener: () => void): void {
    this.listeners.push(listener);
    listener();
  }

  /** Calls `listener` now and whenever the current scene changes. */
  subscribeToScene(listener: () => void): void {
    let previousIndex: number | null = null;
    this.subscribe(() => {
      if (this.sceneIndex !== previousIndex) listener();
      previousIndex = this.sceneIndex;
    });
  }

  togglePlaying(): void {
    if (this.isPlaying) {
      this.pauseAt(this.timeMs);
      return;
    }
    if (this.isAtEnd) this.timeMs = 0;
    this.requestFrame(null);
    this.notifyListeners();
  }

  pauseAt(timeMs: number): void {
    if (this.frameRequestId !== null) cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = null;
    this.timeMs = timeMs;
    this.notifyListeners();
  }

  /** From inside a scene, goes back to the start of that scene. */
  seekPreviousScene(): void {
    const startedScenes = this.timeline.scenes.filter(({ startMs }) => startMs < this.timeMs);
    if (startedScenes.length > 0) this.pauseAt(getLastItem(startedScenes).startMs);
  }

  seekNextScene(): void {
    const nextScene = this.timeline.scenes[this.sceneIndex + 1];
    if (nextScene) this.pauseAt(nextScene.startMs);
  }

  private requestFrame(previousFrameMs: number | null): void {
    this.frameRequestId = requestAnimationFrame((frameMs) => {
      const elapsedMs = Math.min(frameMs - (previousFrameMs ?? frameMs), MAX_FRAME_INTERVAL_MS);
      this.timeMs += elapsedMs * this.speed;
      if (this.isAtEnd) {
        this.pauseAt(this.timeline.durationMs);
        return;
      }
      this.requestFrame(frameMs);
      this.notifyListeners();
    });
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
