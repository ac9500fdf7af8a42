import {
  CONTACT_HASH_BYTES,
  emailMatchKeys,
  phoneMatchKeys,
  type DialingHome,
} from '@lamppost/core';
import type { Devices } from '@/src/devices';
import type { RawContact } from '@/src/devices/contacts';

const CONTACTS_PER_CHUNK = 25;
/** About a frame, after which touches and drawing get their turn. */
const WORK_SLICE_MS = 12;
/** Drawing the progress after every slice would slow the reading down. */
const CONTACTS_PER_REPORT = 10 * CONTACTS_PER_CHUNK;

const HEX_OF_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

export interface BookEntry {
  hash: string;
  contact: RawContact;
}

export interface Progress {
  done: number;
  total: number;
}

export interface Watcher {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

function toContactHash(digest: ArrayBuffer): string {
  const bytes = new Uint8Array(digest, 0, CONTACT_HASH_BYTES);
  return Array.from(bytes, (byte) => HEX_OF_BYTE[byte]).join('');
}

function matchKeysOf({ phones, emails }: RawContact, home: DialingHome): string[] {
  return [
    ...phones.flatMap((typed) => phoneMatchKeys(typed, home)),
    ...emails.flatMap(emailMatchKeys),
  ];
}

/** One entry for each distinct number and address in the book. Rejects once the signal aborts. */
export async function hashBook(
  { contacts, clock }: Pick<Devices, 'contacts' | 'clock'>,
  book: RawContact[],
  home: DialingHome,
  { signal, onProgress }: Watcher,
): Promise<BookEntry[]> {
  const seen = new Set<string>();
  const hashContact = (contact: RawContact): Promise<BookEntry>[] =>
    matchKeysOf(contact, home)
      .filter((key) => !seen.has(key) && seen.add(key))
      .map(async (key) => ({ hash: toContactHash(await contacts.sha256(key)), contact }));

  const entries: BookEntry[] = [];
  let sliceEndsAt = 0;
  for (let done = 0; done < book.length; done += CONTACTS_PER_CHUNK) {
    if (done % CONTACTS_PER_REPORT === 0) onProgress({ done, total: book.length });
    if (clock.now() >= sliceEndsAt) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal.aborted) throw new Error('The check was cancelled');
      sliceEndsAt = clock.now() + WORK_SLICE_MS;
    }
    const chunk = book.slice(done, done + CONTACTS_PER_CHUNK);
    entries.push(...(await Promise.all(chunk.flatMap(hashContact))));
  }
  onProgress({ done: book.length, total: book.length });
  return entries;
}
