import { advanceClock, type Clock, createClock } from '@/domain/playback/clock';
import { findBoundaryIndex } from '@/domain/playback/timePoints';

import { drawCaption } from './caption';
import { drawScrubber, drawTransport } from './controls';
import { drawScene, moveTokens } from './court';
import type { Presentation } from './presentation';

/** Runs the clock on animation frames, and draws what each change of it affects. */
export class Playback {
  /** Null while no play is on screen. */
  presentation: Presentation | null = null;
  clock = createClock();
  private drawnBoundaryIndex: number | null = null;
  private frameRequestId = 0;

  setPresentation(presentation: Presentation | null, clock: Clock): void {
    this.presentation = presentation;
    this.drawnBoundaryIndex = null;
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

    const { timeline, boundariesMs } = presentation;
    const boundaryIndex = findBoundaryIndex(boundariesMs, clock.timeMs);
    if (boundaryIndex !== this.drawnBoundaryIndex) {
      this.drawnBoundaryIndex = boundaryIndex;
      drawScene(presentation, clock.timeMs);
      drawCaption(presentation, clock.timeMs);
    }
    moveTokens(presentation, clock.timeMs);
    drawScrubber(timeline, clock.timeMs);
    drawTransport(timeline, clock);

    if (!clock.isPlaying) return;
    this.frameRequestId = requestAnimationFrame((nextFrameMs) => {
      const elapsedMs = nextFrameMs - (frameMs ?? nextFrameMs);
      this.setClock(advanceClock(clock, timeline.durationMs, elapsedMs), nextFrameMs);
    });
  }
}
