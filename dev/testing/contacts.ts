import { createHash } from 'node:crypto';
import {
  CONTACT_HASH_BYTES,
  contactsApi,
  identifiersApi,
  type Audience,
  type Identifier,
  type OutputOf,
} from '@lamppost/core';
import type { Client } from '../server/client';
import type { DevServer } from '../server/devServer';

/** Adds an E.164 number or a tidy e-mail address, with the code that the inbox got. */
export async function addIdentifier(
  { inbox }: Pick<DevServer, 'inbox'>,
  runner: Client,
  value: string,
  audience: Audience = 'anyone',
): Promise<Identifier[]> {
  const params = { kind: value.includes('@') ? 'email' : 'phone' } as const;
  await runner.call(identifiersApi.sendCode, { params, body: { value } });
  const code = inbox.lastTo(value)?.code ?? '';
  return runner.call(identifiersApi.verify, { params, body: { value, code, audience } });
}

export function hashesOf(matchKeys: string[]): string {
  return matchKeys
    .map((key) => createHash('sha256').update(key).digest().toString('hex', 0, CONTACT_HASH_BYTES))
    .join('');
}

export function checkBook(
  runner: Client,
  matchKeys: string[],
): Promise<OutputOf<typeof contactsApi.match>> {
  return runner.call(contactsApi.match, { body: { hashes: hashesOf(matchKeys) } });
}
