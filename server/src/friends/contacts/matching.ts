import { ApiError, type contactsApi, type OutputOf } from '@lamppost/core';
import { transaction } from '../../db/database';
import type { Context } from '../../platform/context';
import { holdRunner } from '../../visibility';
import { lockAddressBook, readAddressBook, replaceAddressBook } from './addressBooks';
import { chargeNewHashes } from './budget';
import { lookupKeysOf, tokensOf } from './keys';
import { lookUp } from './lookup';

function keyHashes(
  ctx: Context,
  userId: string,
  hashes: string,
): { keys: Buffer; tokens: number[] } {
  const keys = lookupKeysOf(ctx, Buffer.from(hashes, 'hex'));
  const tokens = tokensOf(ctx, userId, keys);
  if (new Set(tokens).size < tokens.length) {
    throw new ApiError('invalid', 'Send each contact hash only once.', { field: 'hashes' });
  }
  return { keys, tokens };
}

function positionsMissingFrom(book: Set<number> | undefined, tokens: number[]): number[] {
  const missing: number[] = [];
  tokens.forEach((token, position) => {
    if (!book?.has(token)) missing.push(position);
  });
  return missing;
}

export async function matchAddressBook(
  ctx: Context,
  userId: string,
  hashes: string,
  caller: string,
): Promise<OutputOf<typeof contactsApi.match>> {
  const { keys, tokens } = keyHashes(ctx, userId, hashes);

  const backlog = await transaction(ctx.db, async (tx) => {
    await holdRunner(tx, userId);
    await lockAddressBook(tx, userId);
    const fresh = positionsMissingFrom(await readAddressBook(tx, userId), tokens);
    const unpaid = await chargeNewHashes(ctx, tx, { userId, caller }, fresh);
    const left = new Set(unpaid?.positions);
    await replaceAddressBook(
      tx,
      userId,
      tokens.filter((_, position) => !left.has(position)),
    );
    return unpaid;
  });

  return { matches: await lookUp(ctx, userId, keys, backlog?.positions ?? []), backlog };
}

/** Keeps a list of matches true to blocks, departures and follows, without reading the book again. */
export async function refreshMatches(
  ctx: Context,
  userId: string,
  hashes: string,
): Promise<OutputOf<typeof contactsApi.refresh>> {
  const { keys, tokens } = keyHashes(ctx, userId, hashes);
  const book = await readAddressBook(ctx.db, userId);
  return {
    matches: await lookUp(ctx, userId, keys, positionsMissingFrom(book, tokens)),
    connected: book !== undefined,
  };
}
