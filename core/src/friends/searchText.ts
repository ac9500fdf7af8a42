// Vowel signs of Indic scripts and Thai are marks too, but they spell the name, so they stay.
const ACCENTS = /(?=\p{M})[\p{Diacritic}\p{Script=Inherited}]|[\p{Cf}\u0640]/gu;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/** Letters that Unicode does not take apart, as people type them on another keyboard. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ə: 'e',
  ς: 'σ',
  '\u02BB': "'",
  '\u02BC': "'",
  '\u05DA': '\u05DB',
  '\u05DD': '\u05DE',
  '\u05DF': '\u05E0',
  '\u05E3': '\u05E4',
  '\u05E5': '\u05E6',
  '\u05F3': "'",
  '\u0629': '\u0647',
  '\u0649': '\u064A',
  '\u06A9': '\u0643',
  '\u06CC': '\u064A',
};

/**
 * The form in which names and queries are compared: without case, accents or letter variants.
 * Korean syllables stay in their letters, so that a half-typed one is a beginning too.
 */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
}

const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** As German and Nordic speakers write a name where they lack its letters. */
export function withDigraphs(name: string): string {
  return name.toLowerCase().replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter] ?? letter);
}
