import Fuse from 'fuse.js';

import type { Play } from '@/domain/schemas/play';

interface SearchEntry {
  play: Play;
  /** The search words of the play's name and tags, joined by spaces. */
  text: string;
  /** The same words with no spaces, from each word on: "pickandroll", "androll", "roll". */
  compounds: string[];
}

export interface SearchIndex {
  entries: SearchEntry[];
  /** The distinct search words of all plays. */
  vocabulary: string[];
}

/** A shorter word is one typo away from too many others. */
const MIN_FUZZY_WORD_LENGTH = 4;
/** Fuse splits a longer pattern into parts, and accepts a match of any one of them. */
const MAX_FUZZY_WORD_LENGTH = 32;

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

/** Splits `text` into lower-case words without accents or punctuation: "Pin-down" is "pindown". */
function getSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{P}\p{Cf}]/gu, '')
    .replace(/[æđıłøœß]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .split(/\s+/)
    .filter((word) => word !== '');
}

function createSearchEntry(play: Play): SearchEntry {
  const words = getSearchWords([play.name, ...play.tags].join(' '));
  const compounds = words.map((_, index) => words.slice(index).join(''));
  return { play, text: words.join(' '), compounds };
}

export function createSearchIndex(plays: readonly Play[]): SearchIndex {
  const entries = plays.map(createSearchEntry);
  return { entries, vocabulary: [...new Set(entries.flatMap(({ text }) => text.split(' ')))] };
}

/** Returns the words of `vocabulary` that contain `word` with one wrong, missing or extra letter. */
function findSimilarWords(vocabulary: string[], word: string): string[] {
  // One edit leaves one half of `word` intact. This check spares Fuse most of the vocabulary.
  const firstHalf = word.slice(0, Math.floor(word.length / 2));
  const secondHalf = word.slice(firstHalf.length);
  const candidates = vocabulary.filter(
    (candidate) => candidate.includes(firstHalf) || candidate.includes(secondHalf),
  );
  // Fuse scores a match as its edit count divided by the length of `word`.
  const fuse = new Fuse(candidates, { threshold: 1 / word.length, ignoreLocation: true });
  return fuse.search(word).map(({ item }) => item);
}

/** Returns `word` with each pair of adjacent letters swapped, which Fuse counts as two edits. */
function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** A word that some play contains is taken as typed. Any other is assumed to hold one typo. */
function getSpellings(vocabulary: string[], word: string): string[] {
  if (word.length < MIN_FUZZY_WORD_LENGTH || word.length > MAX_FUZZY_WORD_LENGTH) return [word];
  if (vocabulary.some((candidate) => candidate.includes(word))) return [word];
  return [...findSimilarWords(vocabulary, word), ...getTranspositions(word)];
}

/** Returns the plays whose name or tags hold every word of `query`, in the order of `index`. */
export function searchPlays(index: SearchIndex, query: string): Play[] {
  let { entries } = index;
  for (const word of getSearchWords(query)) {
    if (entries.length === 0) break;
    const spellings = getSpellings(index.vocabulary, word);
    entries = entries.filter(
      ({ text, compounds }) =>
        spellings.some((spelling) => text.includes(spelling)) ||
        compounds.some((compound) => compound.startsWith(word)),
    );
  }
  return entries.map(({ play }) => play);
}
