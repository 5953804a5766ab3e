import type { ResolvedScene } from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import { advanceClock, type Clock, createClock } from '@/domain/playback/clock';
import { getSceneTimelineAt } from '@/domain/playback/sampleTimeline';
import { findBoundaryIndex } from '@/domain/playback/timePoints';

import { drawCaption, drawSceneText } from './caption';
import { drawScrubber, drawTransport } from './controls';
import { drawDrawings, drawTokens, moveTokens } from './court';
import type { Presentation } from './presentation';

/** Runs the clock on animation frames, and draws what each change of it affects. */
export class Playback {
  /** Null while no play is on screen. */
  presentation: Presentation | null = null;
  clock = createClock();
  private lastFrame: { resolved: ResolvedScene; boundaryIndex: number } | null = null;
  private frameRequestId = 0;

  setPresentation(presentation: Presentation | null, clock: Clock): void {
    this.presentation = presentation;
    this.lastFrame = null;
    this.setClock(clock);
  }

  updateClock(getClock: (clock: Clock, presentation: Presentation) => Clock): void {
    if (this.presentation) this.setClock(getClock(this.clock, this.presentation));
  }

  private setClock(clock: Clock, frameMs?: number): void {
    const { presentation } = this;
    this.clock = clock;
    cancelAnimationFrame(this.frameRequestId);
    if (!presentation) return;

    this.drawFrame(presentation, clock);
    if (!clock.isPlaying) return;
    this.frameRequestId = requestAnimationFrame((nextFrameMs) => {
      const elapsedMs = nextFrameMs - (frameMs ?? nextFrameMs);
      this.setClock(advanceClock(clock, presentation.timeline.durationMs, elapsedMs), nextFrameMs);
    });
  }

  private drawFrame(presentation: Presentation, clock: Clock): void {
    const { resolvedScenes, timeline, boundariesMs } = presentation;
    const { timeMs } = clock;
    const resolved = getItem(resolvedScenes, getSceneTimelineAt(timeline, timeMs).sceneIndex);
    const boundaryIndex = findBoundaryIndex(boundariesMs, timeMs);

    if (resolved !== this.lastFrame?.resolved) {
      drawTokens(presentation, resolved);
      drawSceneText(presentation, timeMs);
    }
    moveTokens(presentation, timeMs);
    drawScrubber(timeline, clock);
    drawTransport(timeline, clock);
    // The caption is last, because it reads the layout.
    if (boundaryIndex !== this.lastFrame?.boundaryIndex) {
      drawDrawings(presentation, resolved, timeMs);
      drawCaption(presentation, timeMs);
    }
    this.lastFrame = { resolved, boundaryIndex };
  }
}
