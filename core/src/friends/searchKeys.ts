import { characterCount } from '../text';
import { foldForSearch, withDigraphs } from './searchText';

// Names and queries reach PostgreSQL as finished tsvector and tsquery literals. Its own parser,
// like pg_trgm, goes by the database's locale, and may not know a script's letters.

const PUNCTUATION = /[\p{Pd}\p{Ps}\p{Pe}\p{Pi}\p{Pf}.,:;!?'"`@/·・]/gu;
/** Any other sign, such as % or an emoji, is a word by itself. */
const WORD = /[\p{L}\p{M}\p{N}]+|\S/gu;
/** Any letter of a script without spaces, a Korean syllable, or what follows the Arabic article. */
const INNER_WORD_START =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\u1100-\u1112]|(?<=^\u0627\u0644)./gu;

const MIN_LETTERS_FOR_TYPO = 4;
const MIN_LETTERS_FOR_TYPO_IN_PREFIX = 6;
/** So short a prefix has a key of its own, or the index would gather thousands of words for it. */
const MOST_INITIALS = 3;

const wordsOf = (folded: string): string[] => folded.replace(PUNCTUATION, ' ').match(WORD) ?? [];

const wordKey = (word: string): string => `'${word.replace(/['\\]/g, '$&$&')}'`;
const initialsKey = (letters: string): string => wordKey(`!${letters}`);
const prefixKey = (word: string): string =>
  Array.from(word).length <= MOST_INITIALS ? initialsKey(word) : `${wordKey(word)}:*`;
const typoKey = (word: string): string => wordKey(`?${word}`);

function initialsOf(word: string): string[] {
  const letters = Array.from(word).slice(0, MOST_INITIALS);
  return letters.map((_, at) => letters.slice(0, at + 1).join(''));
}

/** Two words that are one typo apart meet once a letter is dropped from either or both. */
function withOneLetterDropped(word: string): string[] {
  const letters = Array.from(word);
  if (letters.length < MIN_LETTERS_FOR_TYPO) return [];
  return [...new Set(letters.map((_, at) => letters.filter((_, other) => other !== at).join('')))];
}

function innerWordsOf(word: string): string[] {
  return Array.from(word.matchAll(INNER_WORD_START), ({ index }) => word.slice(index));
}

/** "De Luca" typed as one word, or a family name put first, as in Chinese. */
function runTogether(words: string[]): string[] {
  const runs = words.flatMap((_, at) => [words.slice(at, at + 2), words.slice(at, at + 3)]);
  const swapped = words.length === 2 ? [[...words].reverse()] : [];
  return [...runs, ...swapped].filter((run) => run.length > 1).map((run) => run.join(''));
}

/** The tsvector by which a name is found. */
export function searchKeysOf(name: string): string {
  const folded = foldForSearch(name);
  const words = wordsOf(folded);
  const unpunctuated = folded.split(' ').map((part) => wordsOf(part).join(''));
  const respelled = wordsOf(foldForSearch(withDigraphs(name)));
  const forms = [...words, ...respelled, ...unpunctuated, ...words.flatMap(innerWordsOf)];
  const keys = [
    ...forms.filter(Boolean).map(wordKey),
    ...forms.flatMap(initialsOf).map(initialsKey),
    ...[...words.flatMap(withOneLetterDropped), ...runTogether(words)].map(typoKey),
  ];
  return [...new Set(keys)].join(' ');
}

function nearKeysOf(word: string): string {
  const shortened = withOneLetterDropped(word);
  const mayBeUnfinished = characterCount(word) >= MIN_LETTERS_FOR_TYPO_IN_PREFIX;
  const keys = [
    prefixKey(word),
    ...shortened.map(mayBeUnfinished ? prefixKey : wordKey),
    typoKey(word) + (mayBeUnfinished ? ':*' : ''),
    ...shortened.map(typoKey),
  ];
  return `(${keys.join(' | ')})`;
}

/** Three tsqueries. Each matches all that the one before it does, and more. */
export interface NameQueries {
  whole: string;
  begun: string;
  near: string;
}

/** Null if nothing was typed that a name could hold. */
export function nameQueriesOf(typed: string): NameQueries | null {
  const words = [...new Set(wordsOf(foldForSearch(typed)))];
  if (words.length === 0) return null;
  const everyWord = (keyOf: (word: string) => string): string => words.map(keyOf).join(' & ');
  const asOneWord = words.length > 1 ? ` | ${prefixKey(words.join(''))}` : '';
  return {
    whole: everyWord(wordKey),
    begun: everyWord(prefixKey),
    near: everyWord(nearKeysOf) + asOneWord,
  };
}
