import { access, constants } from 'node:fs/promises';
import path from 'node:path';
import { perServer } from '../platform/context';

/** Looks where a spawn would. Starting ffmpeg only to ask costs a tenth of a second. */
function findProgram(program: string): Promise<void> {
  const folders = program.includes(path.sep) ? [''] : process.env.PATH?.split(path.delimiter);
  const places = (folders ?? []).map((folder) => path.resolve(folder, program));
  return Promise.any(places.map((place) => access(place, constants.X_OK)));
}

export const offersVideoCards = perServer(({ config }) =>
  Promise.all([config.FFMPEG_PATH, config.FFPROBE_PATH].map(findProgram)).then(
    () => true,
    () => false,
  ),
);
