import { withoutPasteArtifacts } from './pastedText';

const MAX_FIELD_LENGTH = 1000;

const ADDRESS =
  /[\p{L}\p{N}_][\p{L}\p{M}\p{N}.#$%&'*+=^_~-]*@[\p{L}\p{M}\p{N}-]+(?:\.[\p{L}\p{M}\p{N}-]+)+/gu;
const AT_SIGN = /\s*(?:@|[([]at[)\]])\s*/g;
const GMAIL = /^(.+)@(?:gmail|googlemail)\.com$/;

/** The key of a tidy address. Gmail ignores dots and plus tags, which other providers may not. */
export function mailboxKey(address: string): string {
  const name = GMAIL.exec(address)?.[1];
  return name ? `${name.replace(/\+.*|\./g, '')}@gmail.com` : address;
}

/** Keyboards add a space after a dot. Among other words, though, a dot may end one of those. */
function withDotsClosedUp(field: string): string {
  const closed = field.replace(/ ?\. ?/g, '.');
  return /^[^\s@]+@[^\s@]+$/.test(closed) ? closed : field;
}

/** The mailboxes that an e-mail field names, each in the one spelling under which it is matched. */
export function emailMatchKeys(typed: string): string[] {
  const field = withoutPasteArtifacts(typed.slice(0, MAX_FIELD_LENGTH))
    // What Turkish, Chinese and self-correcting keyboards make of I, the dot and the apostrophe.
    .replaceAll('İ', 'I')
    .replaceAll('。', '.')
    .replaceAll('’', "'")
    .toLowerCase()
    .replace(AT_SIGN, '@')
    .trim();
  const addresses = withDotsClosedUp(field).match(ADDRESS) ?? [];
  return [...new Set(addresses.map(mailboxKey))];
}
