import { describe, expect, it } from 'vitest';

import { colours } from '@/constants/theme';
import { resolvePlay } from '@/domain/actions/resolvePlay';
import { createCourtView } from '@/domain/court/courtView';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { buildPlaybackShapes, NO_FOCUS } from '@/domain/playback/emphasis';
import { ARROW_FADE_MS, listBoundaries } from '@/domain/playback/timePoints';
import type { Play } from '@/domain/schemas/play';
import { drawSet } from '@/tests/support/basketballSets';
import { buildHornsPlay } from '@/tests/support/teachingPlays';

const pinDown = drawSet('pin-down');
const [screen, , pass] = buildTimeline(pinDown).scenes[0].actions;

function buildShapes(play: Play, timeMs: number, followedIndex: number | null = null) {
  const focus = { ...NO_FOCUS, followedIndex };
  const [resolved] = resolvePlay(play);
  return buildPlaybackShapes(resolved, createCourtView(play), buildTimeline(play), timeMs, focus);
}

function findPassShape(timeMs: number, followedIndex: number | null = null) {
  const shape = buildShapes(pinDown, timeMs, followedIndex).find(({ dashArray }) => dashArray);
  return { opacity: 1, ...shape };
}

it('draws an arrow to come faintly', () => {
  expect(findPassShape(0).opacity).toBeLessThan(0.5);
});

it('draws a running arrow at full strength', () => {
  expect(findPassShape(pass.startMs)).toMatchObject({ kind: 'path', opacity: 1 });
});

it('fades an arrow that has just finished', () => {
  const [screenShape] = buildShapes(pinDown, screen.endMs);

  expect(screenShape.opacity).toBeLessThan(0.25);
});

it('leaves out an arrow that has faded', () => {
  const [screenShape] = buildShapes(pinDown, 0);

  const shapes = buildShapes(pinDown, screen.endMs + ARROW_FADE_MS);

  expect(shapes.map(({ pathData }) => pathData).join('')).not.toContain(screenShape.pathData);
});

it('leaves out a blocked action', () => {
  const play = buildHornsPlay({ scenes: [{ actions: [[2, 'passes to', 3]] }] });

  expect(buildShapes(play, 0)).toEqual([]);
});

it('changes the arrows only at boundaries', () => {
  const play = drawSet('Spain');
  const boundariesMs = listBoundaries(buildTimeline(play));

  const shapesBeforeNextBoundary = boundariesMs
    .slice(1)
    .map((timeMs) => buildShapes(play, timeMs - 1));

  expect(shapesBeforeNextBoundary).toEqual(
    boundariesMs.slice(0, -1).map((timeMs) => buildShapes(play, timeMs)),
  );
});

describe('while a player is followed', () => {
  it('highlights their arrows', () => {
    expect(findPassShape(pass.startMs, 0).stroke).toBe(colours.accent);
  });

  it('keeps a pass to them at full strength', () => {
    expect(findPassShape(pass.startMs, 1)).toMatchObject({ kind: 'path', opacity: 1 });
  });

  it('dims the arrows of the others', () => {
    expect(findPassShape(pass.startMs, 2).opacity).toBeLessThan(0.5);
  });
});
