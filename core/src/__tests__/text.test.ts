import fc from 'fast-check';
import { expect, test } from 'vitest';
import { displayNameSchema, inSentence, parseOrRefuse, typedText } from '..';

test.each([
  ['Zoë 🏃‍♀️ 李', 'Zoë 🏃‍♀️ 李'],
  ['ليلى', '\u200E\u2068ليلى\u2069'],
  ['רות', '\u200E\u2068רות\u2069'],
  ['a\u2069\u202Eb\u2067', '\u200E\u2068a\u202Eb\u2069'],
])('a name keeps its direction to itself in a sentence (%#)', (name, expected) => {
  expect(inSentence(name)).toBe(expected);
});

test.each([
  ['  Mia \u00a0 Kaiser\n', 'Mia Kaiser'],
  ['Zoe\u0308', 'Zoë'],
  ['<b>100%_</b>', '<b>100%_</b>'],
  ['ليلى 🏃‍♀️', 'ليلى 🏃‍♀️'],
  ['😀'.repeat(30), '😀'.repeat(30)],
])('the name %j is kept as %j', (typed, kept) => {
  expect(parseOrRefuse(displayNameSchema, typed)).toBe(kept);
});

test.each([
  ['M', 'at least 2'],
  ['\u200b\u200b\u3164', 'at least 2'],
  ['x'.repeat(31), 'at most 30'],
  ['Mia\0', 'cannot be saved'],
  ['Mia\ud83d', 'cannot be saved'],
])('the name %j is refused: %s', (typed, cause) => {
  expect(() => parseOrRefuse(displayNameSchema, typed)).toThrow(cause);
});

test('text that the phone accepted passes the server unchanged', () => {
  const schema = typedText({ subject: 'A comment', min: 1, max: 500, multiline: true });
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (typed) => {
      const onPhone = schema.safeParse(typed);
      fc.pre(onPhone.success);
      expect(schema.parse(onPhone.data)).toBe(onPhone.data);
    }),
  );
});
