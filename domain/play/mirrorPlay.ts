import { getItem } from '@/domain/arrays';
import { COURT_WIDTH } from '@/domain/court/dimensions';
import { ZONE_TABLES } from '@/domain/defence/zoneTables';
import type { PlayContent, Token } from '@/domain/schemas/play';

import { transformScenes } from './transformScenes';

/** Gives a zone defender the opposite slot. */
function mirrorSlot(token: Token, { defence }: PlayContent): Token {
  const { assignment } = token;
  if (!defence || !assignment || !('slotIndex' in assignment)) return token;
  const { mirroredSlots } = ZONE_TABLES[defence.defenceId];
  return { ...token, assignment: { slotIndex: getItem(mirroredSlots, assignment.slotIndex) } };
}

/** Mirrors the play in the line between the baskets: the right wing becomes the left wing. */
export function mirrorPlay<AnyPlay extends PlayContent>(play: AnyPlay): AnyPlay {
  const scenes = play.scenes.map((scene) => ({
    ...scene,
    tokens: scene.tokens.map((token) => mirrorSlot(token, play)),
  }));
  return { ...play, scenes: transformScenes(scenes, ([x, y]) => [x, COURT_WIDTH - y]) };
}
