import { z } from 'zod';

// PostgreSQL cannot store NUL or half of a surrogate pair, and the other controls show as nothing.
const UNSTORABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/u;
const VISIBLE = /[^\p{C}\p{Z}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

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
