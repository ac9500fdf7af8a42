import { z } from 'zod';

// PostgreSQL cannot store NUL or half of a surrogate pair, and the other controls show as nothing.
const UNSTORABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/u;
const VISIBLE = /[^\p{C}\p{Z}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;
const TURNS_DIRECTION =
  /[\u0590-\u08FF\u200F\u202A-\u202E\u2066-\u2069\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** Counts code points, which the phone, the server and PostgreSQL all count alike. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

export function tidyLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function tidyLines(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Isolates typed text that would turn the sentence around it, as right-to-left names do. */
export function inSentence(typed: string): string {
  if (!TURNS_DIRECTION.test(typed)) return typed;
  // An isolate of its own could close ours early, or take its end.
  return `\u200E\u2068${typed.replace(/[\u2066-\u2069]/g, '')}\u2069`;
}

interface TextRule {
  /** Starts each message, as in "Your name". */
  subject: string;
  min: number;
  max: number;
  multiline?: boolean;
}

/** The rule for anything that a runner types, shared by the form and the server. */
export function typedText({ subject, min, max, multiline = false }: TextRule): z.ZodString {
  const tooShort = min > 1 ? `needs at least ${min} characters` : 'cannot be empty';
  return z
    .string(`${subject} is missing.`)
    .overwrite(multiline ? tidyLines : tidyLine)
    .refine((text) => !UNSTORABLE.test(text), `${subject} has a character that cannot be saved.`)
    .refine(
      (text) => min === 0 || (characterCount(text) >= min && VISIBLE.test(text)),
      `${subject} ${tooShort}.`,
    )
    .refine((text) => characterCount(text) <= max, `${subject} can have at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}
