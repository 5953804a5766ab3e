import { getItem } from '@/domain/arrays';
import type { Format } from '@/domain/schemas/common';
import type { Defence, Play, Token } from '@/domain/schemas/play';

export type DefenceId = Defence['defenceId'] | 'none';

interface DefenceChoice {
  id: DefenceId;
  label: string;
  isPress: boolean;
}

const BASIC_DEFENCES: DefenceChoice[] = [
  { id: 'none', label: 'None', isPress: false },
  { id: 'man', label: 'Man', isPress: false },
];

export const DEFENCES: Record<Format, DefenceChoice[]> = {
  FIVE: [
    ...BASIC_DEFENCES,
    { id: '2-3', label: '2-3', isPress: false },
    { id: '3-2', label: '3-2', isPress: false },
    { id: '1-3-1', label: '1-3-1', isPress: false },
    { id: '1-2-1-1', label: '1-2-1-1', isPress: true },
    { id: '2-2-1', label: '2-2-1', isPress: true },
  ],
  THREE: BASIC_DEFENCES,
};

/** In the slot order of `ZONE_TABLES`. */
const SLOT_LABELS: Record<Defence['defenceId'], string[]> = {
  man: [],
  '2-3': ['Left guard', 'Right guard', 'Left forward', 'Right forward', 'Centre'],
  '3-2': ['Top', 'Right wing', 'Left wing', 'Left post', 'Right post'],
  '1-3-1': ['Top', 'Right wing', 'Left wing', 'Baseline', 'Middle'],
  '1-2-1-1': ['Point', 'Right wing', 'Left wing', 'Safety', 'Interceptor'],
  '2-2-1': ['Left guard', 'Right guard', 'Left forward', 'Right forward', 'Safety'],
};

interface AssignmentChoice {
  /** Equal to `getAssignmentKey(assignment)`. */
  key: string;
  label: string;
  assignment: Token['assignment'];
}

export function getAssignmentKey(assignment: Token['assignment']): string {
  if (assignment === null) return 'none';
  return 'attackerId' in assignment ? assignment.attackerId : String(assignment.slotIndex);
}

function createChoice(label: string, assignment: Token['assignment']): AssignmentChoice {
  return { key: getAssignmentKey(assignment), label, assignment };
}

/** Returns a defender's assignment at the start of the play, before any switch. */
export function getAssignment(play: Play, defenderId: string): Token['assignment'] {
  return getItem(play.scenes, 0).tokens.find(({ id }) => id === defenderId)?.assignment ?? null;
}

/** Returns what the token editor offers a defender. It includes their current assignment. */
export function listAssignmentChoices(play: Play, defenderId: string): AssignmentChoice[] {
  const slotLabels = SLOT_LABELS[play.defence?.defenceId ?? 'man'];
  const assignment = getAssignment(play, defenderId);
  const isHelping = slotLabels.length === 0 && assignment !== null && 'slotIndex' in assignment;
  const attackers = getItem(play.scenes, 0).tokens.filter(({ kind }) => kind === 'OFFENCE');
  return [
    ...slotLabels.map((label, slotIndex) => createChoice(label, { slotIndex })),
    ...attackers.map(({ id, number, label }) =>
      createChoice(`Guard ${number ?? (label || 'attacker')}`, { attackerId: id }),
    ),
    ...(isHelping ? [createChoice('Help', assignment)] : []),
    createChoice('Stand still', null),
  ];
}
