interface SearchEntry<Item> {
  item: Item;
  /** The item's words, joined by spaces: "pick and roll". */
  words: string;
  /** The same words with no spaces, from each word on: " pickandroll androll roll". */
  compounds: string;
}

export type SearchIndex<Item> = SearchEntry<Item>[];

/** A shorter word, or a number, is one typo away from most others. */
const CORRECTABLE_WORD_PATTERN = /^\p{L}{3,60}$/u;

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

/** Matches a compound that starts with `word`, but for one wrong, extra, missing or swapped letter. */
function createTypoPattern(word: string): RegExp {
  const spellings = word.split('').flatMap((letter, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    return [
      `${head}\\S?${tail}`,
      `${head}\\S${letter}${tail}`,
      head + tail.charAt(0) + letter + tail.slice(1),
    ];
  });
  return new RegExp(` (?:${spellings.join('|')})`);
}

function filterWithTypo<Item>(entries: SearchIndex<Item>, word: string): SearchIndex<Item> {
  const typoPattern = CORRECTABLE_WORD_PATTERN.test(word) ? createTypoPattern(word) : null;
  return entries.filter((entry) => hasWord(entry, word) || typoPattern?.test(entry.compounds));
}

/**
 * Returns the items that hold every word of `query`, in the order of `index`. If none does, each
 * word can have one typo.
 */
export function searchIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = splitWords(query, '');
  const exactEntries = index.filter((entry) => words.every((word) => hasWord(entry, word)));
  const entries = exactEntries.length > 0 ? exactEntries : words.reduce(filterWithTypo, index);
  return entries.map(({ item }) => item);
}
