import { removeDuplicates } from '@/domain/arrays';
import {
  MAX_NOTE_LENGTH,
  MAX_OPTION_NAME_LENGTH,
  MAX_PLAY_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '@/domain/limits';
import type { PlayContent } from '@/domain/schemas/play';
import type { SquadRecord } from '@/domain/schemas/squad';

import { findNameMentions, indexByNameWord, listWordKeys, type NameMention } from './nameMentions';

/** A player whose name a text can hold. */
export interface KnownPlayer {
  name: string;
  /** As the court shows it: "4", or "x4" for a defender. */
  numberText: string | null;
  /** True for a token of the play that the text belongs to. */
  isInPlay?: boolean;
}

const UNKNOWN_PLAYER_TEXT = 'a player';

function listTokenPlayers(plays: readonly PlayContent[]): KnownPlayer[] {
  const players = new Map<string, KnownPlayer>();
  const tokens = plays.flatMap((play) => play.scenes).flatMap((scene) => scene.tokens);
  for (const { kind, label, number } of tokens) {
    if (label === '') continue;
    const numberText = number === null ? null : `${kind === 'DEFENCE' ? 'x' : ''}${number}`;
    players.set(`${numberText} ${label}`, { name: label, numberText });
  }
  return [...players.values()];
}

/** Lists the players of `squads`, and the named tokens of `plays` that are sent out together. */
export function listKnownPlayers(
  squads: readonly SquadRecord[],
  plays: readonly PlayContent[],
): KnownPlayer[] {
  const squadPlayers = squads
    .flatMap((squad) => squad.players)
    .map(({ name, number }) => ({ name, numberText: String(number) }));
  return [...squadPlayers, ...listTokenPlayers(plays)];
}

/** A name that several players share means the one in the play, if there is exactly one. */
function getReplacementText(players: KnownPlayer[]): string {
  const playersInPlay = players.filter((player) => player.isInPlay);
  const [first, ...others] = playersInPlay.length > 0 ? playersInPlay : players;
  const isUnambiguous = others.every((other) => other.numberText === first?.numberText);
  return (isUnambiguous ? first?.numberText : null) ?? UNKNOWN_PLAYER_TEXT;
}

/** Cuts between words, because the start of a word can be a name. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, Math.max(0, text.lastIndexOf(' ', maxLength - 1)))}…`;
}

/** Returns a function that replaces each name in a text with its player's number, or "a player". */
export function createNameReplacer(
  players: readonly KnownPlayer[],
): (text: string, maxLength: number) => string {
  const nameIndex = indexByNameWord(players);
  return (text, maxLength) => {
    let result = '';
    let copiedLength = 0;
    for (const mention of findNameMentions(text, nameIndex)) {
      result += text.slice(copiedLength, mention.startIndex) + getReplacementText(mention.players);
      copiedLength = mention.endIndex;
    }
    return truncateText(result + text.slice(copiedLength), maxLength);
  };
}

/**
 * Returns `play` without token labels, and without the name of any of its tokens or of
 * `knownPlayers` in its title, option names, notes and text labels.
 */
export function removePlayerNames<Content extends PlayContent>(
  play: Content,
  knownPlayers: readonly KnownPlayer[],
): Content {
  const playersInPlay = listTokenPlayers([play]).map((player) => ({ ...player, isInPlay: true }));
  const replaceNames = createNameReplacer([...playersInPlay, ...knownPlayers]);
  return {
    ...play,
    name: replaceNames(play.name, MAX_PLAY_NAME_LENGTH),
    options: play.options.map((option) => ({
      ...option,
      name: replaceNames(option.name, MAX_OPTION_NAME_LENGTH),
    })),
    scenes: play.scenes.map((scene) => ({
      ...scene,
      note: replaceNames(scene.note, MAX_NOTE_LENGTH),
      tokens: scene.tokens.map((token) => ({ ...token, label: '' })),
      drawings: scene.drawings.map((drawing) =>
        drawing.text ? { ...drawing, text: replaceNames(drawing.text, MAX_TEXT_LENGTH) } : drawing,
      ),
    })),
  };
}

function listTexts(play: PlayContent): string[] {
  return [
    play.name,
    ...play.options.map((option) => option.name),
    ...play.scenes.map((scene) => scene.note),
    ...play.scenes.flatMap((scene) => scene.drawings.flatMap((drawing) => drawing.text ?? [])),
  ];
}

export function findMentions(
  title: string,
  plays: readonly PlayContent[],
  players: readonly KnownPlayer[],
): NameMention<KnownPlayer>[] {
  const nameIndex = indexByNameWord(players);
  return [title, ...plays.flatMap(listTexts)].flatMap((text) => findNameMentions(text, nameIndex));
}

/** Returns those of `players` whom a text of `plays`, or their common `title`, names. */
export function findMentionedPlayers(
  title: string,
  plays: readonly PlayContent[],
  players: readonly KnownPlayer[],
): KnownPlayer[] {
  return removeDuplicates(
    findMentions(title, plays, players).flatMap((mention) => mention.players),
  );
}

/** Returns a key for each word of a name that `plays` or their common `title` show. */
export function findShownNames(
  title: string,
  plays: readonly PlayContent[],
  knownPlayers: readonly KnownPlayer[],
): Set<string> {
  const tokenPlayers = listTokenPlayers(plays);
  const labelKeys = tokenPlayers.flatMap(({ name }) => {
    const wordKeys = listWordKeys(name);
    return wordKeys.length > 0 ? wordKeys : [name];
  });
  const mentions = findMentions(title, plays, [...tokenPlayers, ...knownPlayers]);
  return new Set([...labelKeys, ...mentions.flatMap((mention) => mention.wordKeys)]);
}
