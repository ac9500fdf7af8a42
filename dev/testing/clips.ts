import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { pixelsOf, type Pixels } from './pictures';

/** In CI, video tests run and fail without ffmpeg. */
export const skipsVideoTests = !process.env.CI && spawnSync('ffmpeg', ['-version']).status !== 0;

async function convert(program: string, input: Buffer, command: string): Promise<Buffer> {
  const cwd = await mkdtemp(path.join(tmpdir(), 'lamppost-clip-'));
  try {
    await writeFile(path.join(cwd, 'in'), input);
    const args = ['-v', 'error', ...command.trim().split(/\s+/)];
    const { stdout } = await promisify(execFile)(program, args, { cwd, encoding: 'buffer' });
    return program === 'ffmpeg' ? await readFile(path.join(cwd, 'out')) : stdout;
  } finally {
    await rm(cwd, { recursive: true });
  }
}

/** Runs ffmpeg with arguments that read the file `in` and name the output's format. */
export const ffmpeg = (input: Buffer, command: string): Promise<Buffer> =>
  convert('ffmpeg', input, `${command} out`);

export const IN_BT709 = '-vf scale=out_color_matrix=bt709,format=yuv420p -colorspace bt709';

/** A still picture as a clip of five frames a second, with a tone unless `-an` is given. */
export function clipOf(
  picture: Buffer,
  output = `${IN_BT709} -f mp4`,
  seconds = 0.4,
): Promise<Buffer> {
  return ffmpeg(picture, `-loop 1 -r 5 -i in -f lavfi -i sine=r=8000 -t ${seconds} ${output}`);
}

export async function firstFrameOf(video: Buffer): Promise<Pixels> {
  const exactly = '-sws_flags accurate_rnd+full_chroma_int';
  return pixelsOf(await ffmpeg(video, `-i in -frames:v 1 ${exactly} -c:v png -f image2pipe`));
}

export async function contentsOf(video: Buffer): Promise<unknown> {
  const json = await convert('ffprobe', video, '-of json -show_streams -show_format in');
  return JSON.parse(json.toString());
}
