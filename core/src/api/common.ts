import { z } from 'zod';

const END_OF_9999 = 253_402_300_799_999;

export const idSchema = z.uuid().toLowerCase();
export const idParams = z.object({ id: idSchema });

export const instantSchema = z.int().min(0).max(END_OF_9999).describe('Milliseconds since 1970');

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);

/** How a runner appears wherever one is named. */
export const runnerSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    avatarUrl: z.string().nullable().describe('A path on this server'),
  })
  .meta({ id: 'Runner' });
export type Runner = z.infer<typeof runnerSchema>;

export const pageQuery = z.object({ cursor: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
