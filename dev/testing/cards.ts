import { randomBytes, randomUUID } from 'node:crypto';
import { mediaApi } from '@lamppost/core';
import sharp from 'sharp';
import type { Client } from '../server/client';

export function plainPicture(): Promise<Buffer> {
  const background = `#${randomBytes(3).toString('hex')}`;
  return sharp({ create: { width: 8, height: 10, channels: 3, background } })
    .png()
    .toBuffer();
}

/** Stores a photo card, or the overlay that starts a video card, through the real route. */
export async function storeCardPicture(
  runner: Pick<Client, 'call'>,
  run: { id: string },
  { kind = 'card', id = randomUUID(), png }: { kind?: string; id?: string; png?: Buffer } = {},
): Promise<{ id: string }> {
  const body = png ?? (await plainPicture());
  await runner.call(mediaApi.upload, { query: { kind, id, runId: run.id }, body });
  return { id };
}
