import { randomUUID } from 'node:crypto';
import { HOUR_MS, notFound } from '@lamppost/core';
import { and, eq, isNull } from 'drizzle-orm';
import { updateUser } from '../accounts/account';
import { transaction } from '../db/database';
import { users } from '../db/schema';
import type { Context } from '../platform/context';
import type { FileReply, Upload } from '../platform/feature';
import type { FileKey } from '../platform/files';
import type { Limit } from '../platform/limits';
import { avatarUrlOf } from '../visibility';
import { reencodePicture } from './pictures';

const AVATAR_PX = 320;

const UPLOADS: Limit = {
  name: 'avatars',
  points: 30,
  windowMs: HOUR_MS,
  refusal: 'You have changed your photo many times.',
};

// Not `present`: a newcomer picks a photo before they have a name.
const inGoodStanding = and(isNull(users.deletionRequestedAt), isNull(users.suspendedAt));

function avatarFile(userId: string, avatarId: string): FileKey {
  return { userId, store: 'avatars', name: `${avatarId}.jpg` };
}

async function replaceAvatar(
  ctx: Context,
  userId: string,
  next: { id: string; jpeg: Buffer } | null,
): Promise<void> {
  const previousId = await transaction(ctx.db, async (tx) => {
    // Under this lock, a deletion request cannot slip in between the check and the file.
    const [user] = await tx
      .select({ avatarId: users.avatarId })
      .from(users)
      .where(and(eq(users.id, userId), inGoodStanding))
      .for('no key update');
    if (!user) throw notFound('account');
    await updateUser(tx, userId, { avatarId: next?.id ?? null });
    if (next) await ctx.files.write(avatarFile(userId, next.id), next.jpeg);
    return user.avatarId;
  });
  if (previousId) await ctx.files.remove(avatarFile(userId, previousId));
}

export async function saveAvatar(
  ctx: Context,
  userId: string,
  upload: Upload,
): Promise<{ id: string; url: string }> {
  await ctx.limits.charge(UPLOADS, userId);
  const jpeg = await reencodePicture(upload, (picture) =>
    picture.resize(AVATAR_PX, AVATAR_PX).flatten({ background: 'white' }).jpeg({ quality: 85 }),
  );
  const id = randomUUID();
  await replaceAvatar(ctx, userId, { id, jpeg });
  return { id, url: avatarUrlOf(id) };
}

export function removeAvatar(ctx: Context, userId: string): Promise<void> {
  return replaceAvatar(ctx, userId, null);
}

export async function readAvatar(ctx: Context, avatarId: string): Promise<FileReply> {
  const [owner] = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.avatarId, avatarId), inGoodStanding));
  if (!owner) throw notFound('photo');
  return {
    contentType: 'image/jpeg',
    content: await ctx.files.read(avatarFile(owner.id, avatarId)),
    headers: { 'cache-control': 'private, max-age=86400' },
  };
}
