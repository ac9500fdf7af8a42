// A phone's hash becomes a lookup key under the server's secret, and that a token under one owner's.
import { createCipheriv, createHash } from 'node:crypto';
import { CONTACT_HASH_BYTES, mailboxKey, type IdentifierKind } from '@lamppost/core';
import type { Context } from '../../platform/context';

/** Too short to be deciphered, and the most that fits a plain number. */
const TOKEN_BYTES = 6;

/**
 * A hash is exactly one AES block, so ECB applies a keyed pseudorandom function to each by itself.
 * That is what an HMAC per hash would do, in one call for a whole book.
 */
function keyEachBlock(key: Buffer, blocks: Buffer): Buffer {
  return createCipheriv('aes-256-ecb', key, null).setAutoPadding(false).update(blocks);
}

export function lookupKeysOf(ctx: Context, hashes: Buffer): Buffer {
  return keyEachBlock(ctx.secrets.hash('contact lookup key', ''), hashes);
}

export function lookupKeyOf(ctx: Context, kind: IdentifierKind, value: string): Buffer {
  const hash = createHash('sha256')
    .update(kind === 'phone' ? value : mailboxKey(value))
    .digest();
  return lookupKeysOf(ctx, hash.subarray(0, CONTACT_HASH_BYTES));
}

/** The same contact gives unrelated tokens in two owners' books. */
export function tokensOf(ctx: Context, ownerId: string, lookupKeys: Buffer): number[] {
  const blocks = keyEachBlock(ctx.secrets.hash('address book key', ownerId), lookupKeys);
  return Array.from({ length: blocks.length / CONTACT_HASH_BYTES }, (_, index) =>
    blocks.readUIntBE(index * CONTACT_HASH_BYTES, TOKEN_BYTES),
  );
}

/** Sorted, so that not even the book's order is kept. */
export function packTokens(tokens: number[]): Buffer {
  const packed = Buffer.alloc(tokens.length * TOKEN_BYTES);
  Float64Array.from(tokens)
    .sort()
    .forEach((token, index) => packed.writeUIntBE(token, index * TOKEN_BYTES, TOKEN_BYTES));
  return packed;
}

export function unpackTokens(packed: Buffer): Set<number> {
  const tokens = new Set<number>();
  for (let at = 0; at < packed.length; at += TOKEN_BYTES)
    tokens.add(packed.readUIntBE(at, TOKEN_BYTES));
  return tokens;
}
