import Fuse from 'fuse.js';

interface SearchEntry<Item> {
  item: Item;
  /** The item's words, joined by spaces: "pick and roll". */
  words: string;
  /** The same words with no spaces, from each word on: " pickandroll androll roll". */
  compounds: string;
}

export type SearchIndex<Item> = SearchEntry<Item>[];

/** A shorter word is one typo away from most others, and Fuse splits a longer one into parts. */
const CORRECTABLE_WORD_PATTERN = /^\p{L}{3,31}$/u;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Splits `text` into lower-case words without accents. Punctuation becomes `separator`. */
function splitWords(text: string, separator: '' | ' '): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[æđıłøœß]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[&+]|[\s\p{P}]n[\s\p{P}]/gu, ' and ')
    .replace(/\p{P}/gu, separator)
    .split(/\s+/)
    .filter((word) => word !== '');
}

export function createSearchIndex<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => string[],
): SearchIndex<Item> {
  return items.map((item) => {
    const words = splitWords(getTexts(item).join(' '), ' ');
    const compounds = words.map((_, index) => ` ${words.slice(index).join('')}`).join('');
    return { item, words: words.join(' '), compounds };
  });
}

function hasWord({ words, compounds }: SearchEntry<unknown>, word: string): boolean {
  return words.includes(word) || compounds.includes(` ${word}`);
}

/** Returns the starts of the words in `index` that are one typo away from `word`. */
function findCorrections(index: SearchIndex<unknown>, word: string): string[] {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return [];
  const allCompounds = index.map((entry) => entry.compounds).join('');
  const prefixes = new Set(allCompounds.match(new RegExp(`(?<= )\\S{2,${word.length + 1}}`, 'g')));
  // Fuse scores a match as its edit count divided by the length of `word`.
  const fuse = new Fuse([...prefixes], { threshold: 1 / word.length });
  // It counts swapped letters as two edits, so those spellings are listed here.
  const transpositions = Array.from(
    word.slice(1),
    (letter, offset) =>
      word.slice(0, offset) + letter + word.charAt(offset) + word.slice(offset + 2),
  );
  return [...fuse.search(word).map(({ item }) => item), ...transpositions];
}

/**
 * Returns the items that hold every word of `query`, in the order of `index`. If none does, each
 * word can have one wrong, missing, extra or swapped letter.
 */
export function searchIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = splitWords(query, '');
  const exactEntries = index.filter((entry) => words.every((word) => hasWord(entry, word)));
  if (exactEntries.length > 0) return exactEntries.map(({ item }) => item);

  let entries = index;
  for (const word of words) {
    const corrections = findCorrections(entries, word).map((correction) => ` ${correction}`);
    entries = entries.filter(
      (entry) => hasWord(entry, word) || corrections.some((text) => entry.compounds.includes(text)),
    );
  }
  return entries.map(({ item }) => item);
}
