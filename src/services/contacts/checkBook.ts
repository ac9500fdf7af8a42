import {
  contactsApi,
  dialingHomeOf,
  identifiersApi,
  MINUTE_MS,
  type FollowState,
  type HashBacklog,
  type Person,
} from '@lamppost/core';
import type { Api } from '../api';
import type { Basics } from '../basics';
import { hashBook, type BookEntry, type Watcher } from './hashBook';

const MATCH_TIMEOUT_MS = 2 * MINUTE_MS;

const RANK: Record<FollowState, number> = { none: 0, requested: 1, following: 2 };

/** A hash that found someone, with the name that only this phone knows it by. */
export interface Find {
  hash: string;
  savedAs: string;
}

export interface Backlog extends Omit<HashBacklog, 'positions'> {
  contactCount: number;
}

export interface CheckResult {
  checkedAt: number;
  contactCount: number;
  finds: Find[];
  backlog: Backlog | null;
}

export interface ContactMatch {
  person: Person;
  finds: Find[];
}

export interface MatchList {
  matches: ContactMatch[];
  /** Whether the server holds a book for the account, from this phone or another. */
  connected: boolean;
}

const pick = <Item>(items: Item[], positions: number[]): Item[] =>
  positions.flatMap((position) => items[position] ?? []);

const toFind = ({ hash, contact }: BookEntry): Find => ({
  hash,
  savedAs: contact.name?.trim() ?? '',
});

const bodyOf = (hashed: { hash: string }[]): { hashes: string } => ({
  hashes: hashed.map(({ hash }) => hash).join(''),
});

function toBacklog({ positions, ...dates }: HashBacklog, entries: BookEntry[]): Backlog {
  const waiting = new Set(pick(entries, positions).map(({ contact }) => contact));
  return { ...dates, contactCount: waiting.size };
}

/** Reads the whole address book, and asks the server about its hashes. */
export async function checkBook(
  { api, devices }: Basics<'contacts' | 'clock'>,
  accountId: string,
  watcher: Watcher,
): Promise<{ result: CheckResult; matches: ContactMatch[] }> {
  const options = { asAccount: accountId, signal: watcher.signal };
  const identifiers = await api.call(identifiersApi.list, options);
  const ownNumber = identifiers.find(({ kind }) => kind === 'phone')?.value;
  const home = dialingHomeOf(ownNumber, devices.contacts.region());

  const book = await devices.contacts.readAll();
  const entries = await hashBook(devices, book, home, watcher);
  const answer = await api.call(contactsApi.match, {
    ...options,
    body: bodyOf(entries),
    timeoutMs: MATCH_TIMEOUT_MS,
  });

  const matches = answer.matches.map(({ person, positions }) => ({
    person,
    finds: pick(entries, positions).map(toFind),
  }));
  // The order then holds until the next check, so that a row stays put when Follow is tapped.
  matches.sort((one, other) => RANK[one.person.outgoing] - RANK[other.person.outgoing]);

  // One address can find two accounts: one signs in with it, and the other has added it.
  const finds = new Map(matches.flatMap((match) => match.finds).map((find) => [find.hash, find]));
  const result = {
    checkedAt: devices.clock.now(),
    contactCount: book.length,
    finds: [...finds.values()],
    backlog: answer.backlog && toBacklog(answer.backlog, entries),
  };
  return { result, matches };
}

/** Whom earlier finds stand for now. */
export async function refreshFinds(api: Api, accountId: string, finds: Find[]): Promise<MatchList> {
  const { matches, connected } = await api.call(contactsApi.refresh, {
    body: bodyOf(finds),
    asAccount: accountId,
  });
  return {
    connected,
    matches: matches.map(({ person, positions }) => ({ person, finds: pick(finds, positions) })),
  };
}
