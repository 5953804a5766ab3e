import type { Format } from '@/domain/schemas/common';
import type { Action, Defence } from '@/domain/schemas/play';

import type { CourtPosition } from './courtPositions';

/** An attacker's number, a defender's, or the coach. */
export type ScriptPlayer = number | `x${number}` | 'coach';

export interface ActionDetails {
  /** The points that a run passes on its way. */
  via?: CourtPosition[];
  /** Where a screen is set. By default the screener stops just short of the teammate. */
  at?: CourtPosition;
  timing?: Action['timing'];
}

export type ActionScript =
  | [ScriptPlayer, 'cuts to' | 'dribbles to', CourtPosition, ActionDetails?]
  | [ScriptPlayer, 'passes to' | 'hands off to' | 'screens for', ScriptPlayer, ActionDetails?]
  | [ScriptPlayer, 'shoots' | 'rebounds', 'the ball', ActionDetails?];

export interface SceneScript {
  note?: string;
  /** The scene's pace. Its times scale by `durationMs / DEFAULT_PACE_MS`. */
  durationMs?: number;
  /** In the order that a coach would say them. */
  actions: ActionScript[];
  texts?: [text: string, CourtPosition][];
}

export interface PlayScript {
  name: string;
  format: Format;
  /** Where each attacker starts, by number. */
  players: Record<number, CourtPosition>;
  /** Who starts with a ball. */
  ballHolders: ScriptPlayer[];
  /** Where x1, x2 and so on start, in a play that moves them itself and has no `defence`. */
  defenders?: CourtPosition[];
  coach?: CourtPosition;
  cones?: CourtPosition[];
  defence?: Defence['defenceId'];
  isSwitchingEnabled?: boolean;
  scenes: SceneScript[];
  options?: { name: string; scenes: SceneScript[] }[];
}

export const CATEGORY_LABELS = {
  man: 'Against man',
  zone: 'Against zone',
  inbounds: 'Inbounds',
  continuity: 'Continuity',
  transition: 'Press and transition',
  defence: 'Defence',
  threeOnThree: '3x3',
  drills: 'Drills',
} as const;

export const LEVEL_LABELS = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
} as const;

export type StarterCategory = keyof typeof CATEGORY_LABELS;

export interface StarterPlayDetails extends Pick<PlayScript, 'name' | 'format'> {
  id: string;
  category: StarterCategory;
  level: keyof typeof LEVEL_LABELS;
  /** One sentence on what the play is for. */
  summary: string;
  /** Two to four. */
  coachingPoints: string[];
}

export type StarterPlayScript = StarterPlayDetails & PlayScript;
