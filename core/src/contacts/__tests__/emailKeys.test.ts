import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailSchema } from '../../api/accounts';
import { emailMatchKeys, mailboxKey } from '../emailKeys';

test.each([
  [' Mia@Example.COM ', ['mia@example.com']],
  ['mia @ example.com', ['mia@example.com']],
  ['MAILTO:mia%40example.com?subject=Hi', ['mia@example.com']],
  ['"Kaiser, Mia" <mia@example.com>', ['mia@example.com']],
  ["'mia.o'neil@example.com'", ["mia.o'neil@example.com"]],
  ['\u202aｍｉａ＠example.com\u202c.', ['mia@example.com']],
  ['Mia.Kaiser+run.club@googlemail.com', ['miakaiser@gmail.com']],
  ['mia.kaiser+run@example.com', ['mia.kaiser+run@example.com']],
  ['mia@example.com; jon@example.com', ['mia@example.com', 'jon@example.com']],
  ['mia@example.com/jon@example.com', ['mia@example.com', 'jon@example.com']],
  ['mia@example.com. jon@example.com', ['mia@example.com', 'jon@example.com']],
  ['mia@example。com、jon@example.com。', ['mia@example.com', 'jon@example.com']],
  ['mia. kaiser@example. com', ['mia.kaiser@example.com']],
  ['mia.o’neil@example.com', ["mia.o'neil@example.com"]],
  ['İPEK@example.com', ['ipek@example.com']],
  ['mailto:%20mia%2Brun@gmail.com', ['mia@gmail.com']],
  ['mia (at) example.com', ['mia@example.com']],
  ['миа@пример.рф', ['миа@пример.рф']],
  ['@mia.runs', []],
  ['mia@example', []],
  ['', []],
])('%j', (typed, keys) => {
  expect(emailMatchKeys(typed)).toEqual(keys);
});

test('an account’s address is never read as a field that names someone else’s', () => {
  for (const address of [
    "'mia@example.com",
    'x?mia@example.com',
    'mia%40example.com?@evil.example',
  ]) {
    expect(mailboxKey(emailSchema.parse(address))).toBe(address);
  }
});

test('however an address is saved, it gives the key of the account that has it', () => {
  const address = fc
    .tuple(
      fc.stringMatching(/^[a-z][a-z0-9._+-]{0,20}$/),
      fc.oneof(fc.domain(), fc.constant('gmail.com')),
    )
    .map((parts) => parts.join('@'));
  const spelling = fc.constantFrom(
    (text) => ` ${text.toUpperCase()} `,
    (text) => `mailto:${text}`,
    (text) => `Mia K. <${text}>`,
    (text) => `${text} (work)`,
    (text) => `Mia &lt;${text}&gt;`,
    (text) => `📧${text}...`,
    ...['«»', '“”', '‘’', '「」'].map(
      ([open, close]) =>
        (text) =>
          open + text + close,
    ),
  );
  fc.assert(
    fc.property(address, spelling, (text, spell) => {
      expect(emailMatchKeys(spell(text))).toEqual([mailboxKey(text)]);
    }),
  );
});
