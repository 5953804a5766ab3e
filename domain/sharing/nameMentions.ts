/** Consecutive words of a text that all belong to one player's name. */
export interface NameMention<Player> {
  startIndex: number;
  endIndex: number;
  wordKeys: string[];
  /** Each player whose name has all of the words. */
  players: Player[];
}

/** Chinese, Japanese and Korean (U+3040 on) put no space after a name: each character is a word. */
const WORD_PATTERN = /[\u3040-\ud7af]|(?:(?![\u3040-\ud7af])\p{L}\p{M}*)+/gu;
/** What can stand between two words of one name: "Sam Lee", "Mary-Jo", "O'Neil", "A.J.". */
const NAME_SEPARATOR_PATTERN = /^[ \u00a0.'’-]?$/;

/** Ignores accents and case. An initial keeps its case, so that "A." does not match the article. */
function getWordKey(word: string): string {
  const letters = word.normalize('NFKD').replace(/\p{M}/gu, '').normalize('NFC');
  return letters.length === 1 ? letters : letters.toLowerCase();
}

export function listWordKeys(text: string): string[] {
  return (text.match(WORD_PATTERN) ?? []).map(getWordKey);
}

/** A collection indexes the same players once for each of its plays. */
const nameKeysByPlayer = new WeakMap<object, Set<string>>();

function getNameKeys(player: { name: string }): Set<string> {
  // "O'Neil" and "A.J." are also typed as "ONeil" and "AJ".
  const keys =
    nameKeysByPlayer.get(player) ??
    new Set(listWordKeys(`${player.name} ${player.name.replace(/[.'’-]/g, '')}`));
  nameKeysByPlayer.set(player, keys);
  return keys;
}

/** Maps each word of a name to the players who have it. */
export function indexByNameWord<Player extends { name: string }>(
  players: readonly Player[],
): Map<string, Player[]> {
  const index = new Map<string, Player[]>();
  for (const player of players) {
    for (const key of getNameKeys(player)) index.set(key, [...(index.get(key) ?? []), player]);
  }
  // They name nobody, and "a player" is what replaces a name.
  index.delete('a');
  index.delete('player');
  return index;
}

/** Finds the whole words of `text` that are in `nameIndex`. One letter alone is no mention. */
export function findNameMentions<Player>(
  text: string,
  nameIndex: Map<string, Player[]>,
): NameMention<Player>[] {
  const mentions: NameMention<Player>[] = [];
  for (const { 0: word, index: startIndex } of text.matchAll(WORD_PATTERN)) {
    const key = getWordKey(word);
    const players = nameIndex.get(key);
    if (!players) continue;

    const endIndex = startIndex + word.length;
    const previous = mentions.at(-1);
    const commonPlayers = previous?.players.filter((player) => players.includes(player)) ?? [];
    const separator = text.slice(previous?.endIndex, startIndex);
    if (previous && commonPlayers.length > 0 && NAME_SEPARATOR_PATTERN.test(separator)) {
      previous.endIndex = endIndex;
      previous.wordKeys.push(key);
      previous.players = commonPlayers;
    } else {
      mentions.push({ startIndex, endIndex, wordKeys: [key], players });
    }
  }
  return mentions.filter(({ wordKeys }) => wordKeys.join('').length > 1);
}
