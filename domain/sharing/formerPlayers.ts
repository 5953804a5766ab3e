// A name stays in a note after its player is deleted, renamed or replaced by a lineup. The play then
// keeps that name, so that a link or a file without names can still replace it.
import { getItem, removeDuplicates } from '@/domain/arrays';
import type { Library } from '@/domain/schemas/library';
import type { Link } from '@/domain/schemas/link';
import type { Play } from '@/domain/schemas/play';

import { listWordKeys } from './nameMentions';
import { findMentions, listKnownPlayers, type KnownPlayer } from './playerNames';

function listSquadNames(squads: Library['squads']): string[] {
  return Object.values(squads).flatMap(({ players }) => players.map(({ name }) => name));
}

function listTokenNames(play: Play): string[] {
  return getItem(play.scenes, 0).tokens.map(({ label }) => label);
}

function listRemovedNames(previousNames: string[], nextNames: string[]): string[] {
  return previousNames.filter((name) => name !== '' && !nextNames.includes(name));
}

/** Returns only the words of `names` that the play, its tags or its collections' names hold. */
function findMentionedNames(
  play: Play,
  collections: Library['collections'],
  names: string[],
): string[] {
  if (names.length === 0) return [];
  const collectionNames = Object.values(collections)
    .filter(({ playIds }) => playIds.includes(play.id))
    .map(({ name }) => name);
  const title = [...collectionNames, ...play.tags].join('\n');
  const players = names.map((name) => ({ name, numberText: null }));
  return findMentions(title, [play], players).map(({ wordKeys }) => wordKeys.join(' '));
}

/** Returns the plays of `next`, each with the names that it mentions and only `previous` has. */
export function recordFormerPlayers(previous: Library, next: Library): Library['plays'] {
  const removedSquadNames =
    previous.squads === next.squads
      ? []
      : listRemovedNames(listSquadNames(previous.squads), listSquadNames(next.squads));

  const changedPlays: Library['plays'] = {};
  for (const play of Object.values(next.plays)) {
    const previousPlay = previous.plays[play.id] ?? play;
    if (previousPlay === play && removedSquadNames.length === 0) continue;
    const names = findMentionedNames(play, next.collections, [
      ...removedSquadNames,
      ...listRemovedNames(listTokenNames(previousPlay), listTokenNames(play)),
    ]);
    if (names.length === 0) continue;
    const formerPlayerNames = removeDuplicates([...(play.formerPlayerNames ?? []), ...names]);
    changedPlays[play.id] = { ...play, formerPlayerNames };
  }
  return Object.keys(changedPlays).length > 0 ? { ...next.plays, ...changedPlays } : next.plays;
}

/** Appends each of `formerPlayers`, unless one of `players` has every word of their name. */
function addFormerPlayers(players: KnownPlayer[], formerPlayers: KnownPlayer[]): KnownPlayer[] {
  const addedPlayers = formerPlayers.filter((formerPlayer) => {
    const wordKeys = listWordKeys(formerPlayer.name);
    return !players.some(({ name }) => wordKeys.every((key) => listWordKeys(name).includes(key)));
  });
  return [...players, ...addedPlayers];
}

/** Lists the current and former players whom `plays`, or the live copies of `links`, can name. */
export function listNameablePlayers(
  squads: Library['squads'],
  plays: readonly Play[],
  links: readonly Link[] = [],
): KnownPlayer[] {
  const currentPlayers = listKnownPlayers(Object.values(squads), plays);
  const linkPlayers = links.flatMap((link) => link.mentionedPlayers ?? []);
  const formerNames = removeDuplicates(plays.flatMap((play) => play.formerPlayerNames ?? []));
  return addFormerPlayers(
    addFormerPlayers(currentPlayers, linkPlayers),
    formerNames.map((name) => ({ name, numberText: null })),
  );
}
