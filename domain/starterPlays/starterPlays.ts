import type { Play } from '@/domain/schemas/play';

import { BALL_SCREEN_PLAYS } from './plays/ballScreens';
import { BASELINE_INBOUNDS } from './plays/baselineInbounds';
import { BASIC_PLAYS } from './plays/basics';
import { CONTINUITY_PLAYS } from './plays/continuity';
import { DEFENCE_PLAYS } from './plays/defences';
import { DRILLS } from './plays/drills';
import { SHOOTER_SETS } from './plays/shooterSets';
import { SIDELINE_INBOUNDS } from './plays/sidelineInbounds';
import { THREE_ON_THREE_PLAYS } from './plays/threeOnThree';
import { TRANSITION_PLAYS } from './plays/transition';
import { ZONE_PLAYS } from './plays/zoneOffence';
import type { StarterPlayDetails } from './playScript';
import { createScriptedPlay } from './scriptedPlay';

export interface StarterPlay extends StarterPlayDetails {
  /** Builds a new play, with new ids, on each call. */
  createPlay: () => Play;
}

const STARTER_PLAYS = [
  ...BASIC_PLAYS,
  ...BALL_SCREEN_PLAYS,
  ...SHOOTER_SETS,
  ...CONTINUITY_PLAYS,
  ...ZONE_PLAYS,
  ...BASELINE_INBOUNDS,
  ...SIDELINE_INBOUNDS,
  ...TRANSITION_PLAYS,
  ...DEFENCE_PLAYS,
  ...THREE_ON_THREE_PLAYS,
  ...DRILLS,
].map((script): StarterPlay => ({ ...script, createPlay: () => createScriptedPlay(script) }));

/** Builds no play. */
export function listStarterPlays(): StarterPlay[] {
  return STARTER_PLAYS;
}

export function getStarterPlay(id: string): StarterPlay {
  const starterPlay = STARTER_PLAYS.find((candidate) => candidate.id === id);
  if (!starterPlay) throw new RangeError(`id "${id}" is not a starter play`);
  return starterPlay;
}
