import type { Play } from '@/domain/schemas/play';

import { BALL_SCREEN_PLAYS } from './plays/ballScreens';
import { THREE_ON_THREE_PLAYS } from './plays/threeOnThree';
import type { StarterPlayDetails } from './playScript';
import { createScriptedPlay } from './scriptedPlay';

export interface StarterPlay extends StarterPlayDetails {
  /** Builds a new play, with new ids, on each call. */
  createPlay: () => Play;
}

const STARTER_PLAYS = [...BALL_SCREEN_PLAYS, ...THREE_ON_THREE_PLAYS].map(
  (script): StarterPlay => ({ ...script, createPlay: () => createScriptedPlay(script) }),
);

/** Builds no play. */
export function listStarterPlays(): StarterPlay[] {
  return STARTER_PLAYS;
}

export function getStarterPlay(id: string): StarterPlay {
  const starterPlay = STARTER_PLAYS.find((candidate) => candidate.id === id);
  if (!starterPlay) throw new RangeError(`id "${id}" is not a starter play`);
  return starterPlay;
}
