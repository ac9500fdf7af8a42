// From the text of a phone field to the stretches of it that may be numbers. No country matters yet.
import { withoutPasteArtifacts } from './pastedText';

const MAX_FIELD_LENGTH = 300;

const ONLY_A_NUMBER = /^[\d +().-]*$/;
const NOT_PART_OF_A_NUMBER = /[^\d +()./-]+/;

const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?!\d)\p{Nd}/gu;
// The last two are vowels, which Korean and Japanese keyboards have in the hyphen's place.
const DASHES = /[\p{Pd}[\]_'’~•·・−─\u1173ー]/gu;
const SLASHES = /[\\|\r\n]/g;
const GROUPED_BY_COMMAS = /^\+?\d{1,4}(?:,\d{2,4}){2,}$/;

const NOISE = {
  emailAddress: /\S+@\S+/g,
  webAddress: /https?:(?!\/\/wa\.me\/)\S+/gi,
  spreadsheetExponent: /[\d.,]+E\+\d{1,2}(?![\d -])/gi,
  carrierCommand: /^[*#][\d*#+]+#$/g,
  callerIdCode: /[*#]\d\d#|\*(?:43|67|70|82)/g,
  brazilianCarrierPlaceholder: /(?<=0)\s?xx/gi,
  tonesAfterPauses: /,,[\d,*#]*|[,;pw][\d,*]+#/gi,
  extension: /(?<=\d)[\s,;(]*(?:ext(?:ension)?|x)[\s.:=]*\d+/gi,
  labelNumber: /(?<=\p{L})[1-9](?=\s)/gu,
};

/** Noise that is written in a number's own characters. */
const NUMERIC_NOISE = {
  spreadsheetDecimals: /(?<=^\+?\d{8,})\.00?$/,
  bracketedNote: /(?<=\d{2}) ?\(\d[\d-]{0,3}\) *$/,
  date: /^(?:\d\d[./][01]\d[./](?:19|20)\d\d|(?:19|20)\d\d-[01]\d-[0-3]\d)$/,
};

/** Unicode keeps each script's digits together, from zero to nine. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((codePoint - zero) % 10);
}

function toPlainCharacters(text: string): string {
  return withoutPasteArtifacts(text)
    .replace(NON_ASCII_DIGITS, toAsciiDigit)
    .replace(DASHES, '-')
    .replace(SLASHES, ' / ')
    .replace(GROUPED_BY_COMMAS, (number) => number.replaceAll(',', ''))
    .replaceAll('\t', ' ');
}

function without(noises: Record<string, RegExp>, text: string): string {
  return Object.values(noises).reduce((rest, noise) => rest.replace(noise, ''), text);
}

export function numberStretches(typed: string): string[] {
  const field = typed.slice(0, MAX_FIELD_LENGTH);
  const text = ONLY_A_NUMBER.test(field) ? field : without(NOISE, toPlainCharacters(field));
  return without(NUMERIC_NOISE, text).split(NOT_PART_OF_A_NUMBER);
}

export interface Dialed {
  digits: string;
  hasPlus: boolean;
}

/** Typed right to left, the plus ends up behind the digits. */
export function toDialed(stretch: string): Dialed {
  return { digits: stretch.replace(/\D/g, ''), hasPlus: /^\D*\+|\+\D*$/.test(stretch) };
}
