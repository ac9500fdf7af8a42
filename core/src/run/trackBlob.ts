import { Gunzip, gzipSync, strFromU8, strToU8 } from 'fflate';
import { ApiError } from '../api/errors';
import type { Track } from './track';
import { fromStoredTrack, toStoredTrack } from './storedTrack';

export const MAX_TRACK_BLOB_BYTES = 8_000_000;
const MAX_INFLATED_MB = 24;

/** Deflate expands by 1,032 times at most, so one slice overshoots the cap by 17 MB at most. */
const SLICE_BYTES = 16_384;
const TRAILER_BYTES = 8;

const trailerOf = (gzip: Uint8Array): string => gzip.subarray(-TRAILER_BYTES).join();

function inflate(gzip: Uint8Array): string {
  let text = '';
  const stream = new Gunzip((bytes) => {
    if (text.length + bytes.length > MAX_INFLATED_MB * 1e6) {
      const message = `This run’s track unpacks to more than ${MAX_INFLATED_MB} MB.`;
      throw new ApiError('tooLarge', message, { field: 'track' });
    }
    text += strFromU8(bytes, true);
  });
  for (let at = 0; at < gzip.length; at += SLICE_BYTES) {
    stream.push(gzip.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= gzip.length);
  }
  // fflate writes gzip's checksum but never checks it.
  const rewritten = gzipSync(strToU8(text, true), { level: 0 });
  if (trailerOf(rewritten) !== trailerOf(gzip)) throw new Error('Wrong checksum');
  return text;
}

function unpack(blob: string): string {
  try {
    return inflate(strToU8(atob(blob), true));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const message = 'This run’s track is damaged: it isn’t whole gzip data.';
    throw new ApiError('invalid', message, { field: 'track' });
  }
}

/** Gzip in base64. It travels as content, since Android strips `Content-Encoding` from a body. */
export function encodeTrack(track: Track): string {
  const json = JSON.stringify(toStoredTrack(track));
  return btoa(strFromU8(gzipSync(strToU8(json), { mtime: 0 }), true));
}

/** Throws an `ApiError` that names what is wrong with the blob. */
export function decodeTrack(blob: string): Track {
  return fromStoredTrack(unpack(blob));
}
