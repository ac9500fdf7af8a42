import { existsSync } from 'node:fs';
import { perServer, type Context } from '../../platform/context';
import type { Outline } from '../osm/survey';
import type { surveyMapArea } from '../tasks';
import { derivedPath, editionOf, perArea, readJson, type AreaFiles } from './derived';
import { locateArea } from './location';

export interface Area extends Outline {
  files: AreaFiles;
  edition: string;
}

export async function openArea(ctx: Context, files: AreaFiles): Promise<Area> {
  const outline = derivedPath(files, 'survey', 'outline.json');
  if (!existsSync(outline)) await ctx.workers.run<typeof surveyMapArea>('surveyMapArea', files);
  return { ...(await readJson<Outline>(outline)), files, edition: editionOf(files) };
}

const openedArea = perServer((ctx) => perArea((files) => openArea(ctx, files)));

export async function currentArea(ctx: Context): Promise<Area> {
  return openedArea(ctx)(await locateArea(ctx));
}
