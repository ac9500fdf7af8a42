// From the text of a phone field to the stretches of it that may be numbers. No country matters yet.

const MAX_FIELD_LENGTH = 300;

const ONLY_A_NUMBER = /^[\d +().-]*$/;
const NOT_PART_OF_A_NUMBER = /[^\d +()./-]+/;

const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?!\d)\p{Nd}/gu;
// The last is the Japanese long vowel, which that keyboard has in the hyphen's place.
const DASHES = /[\p{Pd}[\]_·・−ー]/gu;

const NOISE = {
  emailAddress: /\S+@\S+/g,
  webAddress: /https?:\S+/gi,
  spreadsheetExponent: /[\d.,]+E\+\d{1,2}(?![\d -])/gi,
  callerIdCode: /[*#]\d\d#|\*(?:67|82)/g,
  brazilianCarrierPlaceholder: /(?<=0)\s?xx/gi,
  tonesAfterPauses: /,,[\d,*#]*|[,;pw][\d,*]+#/gi,
  extension: /(?<=\d)[\s,;(]*(?:ext(?:ension)?|x)[\s.:=]*\d+/gi,
  labelNumber: /(?<=\p{L})[1-9](?=\s)/gu,
};

/** Unicode keeps each script's digits together, from zero to nine. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((codePoint - zero) % 10);
}

function toPlainCharacters(text: string): string {
  return text
    .replace(/%(2[\dA-F])/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(NON_ASCII_DIGITS, toAsciiDigit)
    .replace(DASHES, '-')
    .replaceAll('\t', ' ');
}

export function numberStretches(typed: string): string[] {
  const field = typed.slice(0, MAX_FIELD_LENGTH);
  if (ONLY_A_NUMBER.test(field)) return [field];
  return Object.values(NOISE)
    .reduce((text, noise) => text.replace(noise, ''), toPlainCharacters(field))
    .split(NOT_PART_OF_A_NUMBER);
}

export interface Dialed {
  digits: string;
  hasPlus: boolean;
}

/** Typed right to left, the plus ends up behind the digits. */
export function toDialed(stretch: string): Dialed {
  return { digits: stretch.replace(/\D/g, ''), hasPlus: /^\D*\+|\+\D*$/.test(stretch) };
}
