export interface NamedPlayer {
  name: string;
}

/** Consecutive words of a text that all belong to one player's name. */
export interface NameMention<Player> {
  startIndex: number;
  endIndex: number;
  wordKeys: string[];
  /** Each player whose name has all of the words. */
  players: Player[];
}

/** Chinese, Japanese and Korean put no space after a name, so each character counts as a word. */
const UNSPACED_CHARACTER = '[\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]';
const WORD_PATTERN = new RegExp(
  `${UNSPACED_CHARACTER}|(?:(?!${UNSPACED_CHARACTER})\\p{L}\\p{M}*)+`,
  'gu',
);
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

/** Maps each word of a name to the players who have it. */
export function indexByNameWord<Player extends NamedPlayer>(
  players: readonly Player[],
): Map<string, Player[]> {
  const index = new Map<string, Player[]>();
  for (const player of players) {
    // "O'Neil" and "A.J." are also typed as "ONeil" and "AJ".
    const keys = new Set(listWordKeys(`${player.name} ${player.name.replace(/[.'’-]/g, '')}`));
    for (const key of keys) index.set(key, [...(index.get(key) ?? []), player]);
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
