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
  '\u0629': '\u0647',
  '\u0649': '\u064A',
  '\u06A9': '\u0643',
  '\u06CC': '\u064A',
};

/** The form in which names and queries are compared: without case, accents or letter variants. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .normalize('NFC');
}
