import { createId } from '@/domain/ids';
import type { Player, Squad, SquadRecord } from '@/domain/schemas/squad';

import type { PlayerFields } from './playerDraft';

export function createSquad({ name, colour }: Pick<Squad, 'name' | 'colour'>): SquadRecord {
  const timestamp = new Date().toISOString();
  return {
    id: createId(),
    name,
    colour,
    isSeasonBalanced: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    players: [],
  };
}

export function createSquadPlayer(squadId: string, fields: PlayerFields): Player {
  return { ...fields, id: createId(), squadId };
}
