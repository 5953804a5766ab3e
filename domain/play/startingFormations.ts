import { getItem } from '@/domain/arrays';
import { createId } from '@/domain/ids';
import type { Format } from '@/domain/schemas/common';
import type { SavedFormation } from '@/domain/schemas/formation';
import type { Library } from '@/domain/schemas/library';
import type { Defence, Play } from '@/domain/schemas/play';

import { createPlay, createUniqueName } from './createPlay';
import { setDefence, setSwitching } from './defenceEdits';
import { FORMATIONS } from './formations';
import { updateTokens } from './sceneStarts';

export type DefenceSettings = Pick<Defence, 'defenceId' | 'isSwitchingEnabled'>;

/** Returns what a new play can start from: the built-in formations, then the coach's by name. */
export function listFormations(
  format: Format,
  savedFormations: Library['formations'],
): SavedFormation[] {
  const builtInFormations = FORMATIONS[format].map(({ id, label: name, courtSide }) => {
    const { scenes } = createPlay({ name, format, formationId: id, defenceId: 'none' });
    return { id, name, format, courtSide, tokens: getItem(scenes, 0).tokens };
  });
  const ownFormations = Object.values(savedFormations)
    .filter((formation) => formation.format === format)
    .sort((first, second) => first.name.localeCompare(second.name));
  return [...builtInFormations, ...ownFormations];
}

export function createFormationPlay(
  { name, format, courtSide, tokens }: SavedFormation,
  defence: DefenceSettings | null,
): Play {
  const emptyPlay = createPlay({
    name: tokens.length > 0 ? name : 'Untitled play',
    format,
    formationId: 'empty',
    defenceId: 'none',
  });
  const play = updateTokens({ ...emptyPlay, courtSide }, () => tokens);
  if (!defence) return play;
  return setSwitching(setDefence(play, defence.defenceId), defence.isSwitchingEnabled);
}

/** Returns a scene's starting positions. Reacting defenders belong to a defence, and are left out. */
export function captureFormation(
  { format, courtSide, scenes }: Play,
  sceneIndex: number,
  name: string,
  savedFormations: Library['formations'],
): SavedFormation {
  const placedTokens = getItem(scenes, sceneIndex).tokens.filter(({ assignment }) => !assignment);
  const tokens = placedTokens.map((token) => ({
    ...token,
    hasPositionOverride: false,
    holderId: placedTokens.find(({ id }) => id === token.holderId)?.id ?? null,
  }));
  const existingNames = listFormations(format, savedFormations).map((formation) => formation.name);
  return { id: createId(), name: createUniqueName(name, existingNames), format, courtSide, tokens };
}
