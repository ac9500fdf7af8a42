const MAX_FIELD_LENGTH = 1000;

const BETWEEN_ADDRESSES = /[\s<>()[\]",;:?]+/;
const ADDRESS = /^'?([^@]+@(?:[^@.]+\.)+[^@.']+)['.]?$/;
const GMAIL = /^(.+)@(?:gmail|googlemail)\.com$/;

/** The key of a tidy address. Gmail ignores dots and plus tags, which other providers may not. */
export function mailboxKey(address: string): string {
  const name = GMAIL.exec(address)?.[1];
  return name ? `${name.replace(/\+.*|\./g, '')}@gmail.com` : address;
}

/** The mailboxes that an e-mail field names, each in the one spelling under which it is matched. */
export function emailMatchKeys(typed: string): string[] {
  const words = typed
    .slice(0, MAX_FIELD_LENGTH)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s*(?:@|%40)\s*/g, '@')
    .split(BETWEEN_ADDRESSES);
  const keys = words.flatMap((word) => ADDRESS.exec(word)?.[1] ?? []).map(mailboxKey);
  return [...new Set(keys)];
}
