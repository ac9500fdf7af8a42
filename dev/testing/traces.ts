import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { isMissingFile } from '@lamppost/server/platform/files';
import { unzipSync } from 'fflate';
import type { Site } from './site';
import { dumpDatabase } from './testServer';

/** Values that nothing but one runner's data contains, each under a label. */
export type Markers = Record<string, string | Buffer>;

function attempt(decode: () => Buffer[]): Buffer[] {
  try {
    return decode();
  } catch {
    return [];
  }
}

/** A blob, and whatever it holds as gzip, as a zip, or sealed with the server's secret. */
function decoded({ ctx }: Pick<Site, 'ctx'>, blob: Buffer): Buffer[] {
  return [
    blob,
    ...attempt(() => [gunzipSync(blob)]),
    ...attempt(() => Object.values(unzipSync(blob)).map((entry) => Buffer.from(entry))),
    ...attempt(() => [Buffer.from(ctx.secrets.unseal(blob))]),
  ];
}

/** The labels of the markers that occur in any of the contents. */
export function markersIn(contents: Buffer[], markers: Markers): string[] {
  return Object.entries(markers)
    .filter(([, marker]) => contents.some((content) => content.includes(marker)))
    .map(([label]) => label)
    .sort();
}

async function contentsOfDatabase(site: Site): Promise<Buffer[]> {
  const dump = await dumpDatabase(site.ctx.config.DATABASE_URL);
  const blobs = Array.from(dump.matchAll(/(?<=\\\\x)[\da-f]+/g), ([hex]) =>
    Buffer.from(hex, 'hex'),
  );
  return [Buffer.from(dump), ...blobs.flatMap((blob) => decoded(site, blob))];
}

function nothingIfMissing(error: unknown): [] {
  if (isMissingFile(error)) return [];
  throw error;
}

async function contentsOfFolder(site: Site, folder: string): Promise<Buffer[]> {
  const entries = await readdir(folder, { withFileTypes: true }).catch(nothingIfMissing);
  const contents = entries.map(async (entry) => {
    const name = path.join(folder, entry.name);
    const inside = entry.isDirectory()
      ? contentsOfFolder(site, name)
      : readFile(name).then((blob) => decoded(site, blob), nothingIfMissing);
    return [Buffer.from(name), ...(await inside)];
  });
  return (await Promise.all(contents)).flat();
}

/** Searches a full dump of the database, the data and ledger folders, and the logs. */
export async function findTraces(
  site: Site,
  markers: Markers,
): Promise<{ stored: string[]; logged: string[] }> {
  const stores = await Promise.all([
    contentsOfDatabase(site),
    contentsOfFolder(site, site.ctx.config.DATA_DIR),
    contentsOfFolder(site, site.ctx.config.LEDGER_DIR),
  ]);
  return {
    stored: markersIn(stores.flat(), markers),
    logged: markersIn([Buffer.from(site.logLines.join('\n'))], markers),
  };
}
