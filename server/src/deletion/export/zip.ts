import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export type Content = string | Buffer | AsyncIterable<string | Buffer>;

/** Resolves once the content has been read, so that no more than one file is in memory. */
export type AddFile = (
  path: string,
  content: Content,
  options?: { compress: boolean },
) => Promise<void>;

/** The bytes of a zip, made as they are read. If the reader gives up, `add` rejects. */
export async function* zipOf(
  mtime: Date,
  fill: (add: AddFile) => Promise<void>,
): AsyncIterable<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const reading = new AbortController();
  const fail = (error: unknown): void => void output.destroy(error as Error);

  // yazl holds on to each entry's callback to the end, so a closure would keep all contents alive.
  const waiting: Readable[] = [];
  const openNext = (give: (error: null, source: Readable) => void): void =>
    give(null, waiting.shift() ?? Readable.from([]));

  zip.on('error', fail);
  const filled = fill(async (path, content, options) => {
    reading.signal.throwIfAborted();
    const source = Readable.from(content, { objectMode: false });
    waiting.push(source);
    zip.addReadStreamLazy(path, { mtime, ...options }, openNext);
    await finished(source, { signal: reading.signal }).finally(() => source.destroy());
  }).then(() => zip.end(), fail);

  try {
    yield* output;
  } finally {
    reading.abort();
    await filled;
  }
}
