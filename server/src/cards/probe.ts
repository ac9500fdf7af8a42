import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ApiError, checkVideoLength, SECOND_MS } from '@lamppost/core';
import { z } from 'zod';
import type { Config } from '../platform/config';

const PROBE_LIMITS = {
  timeout: 15 * SECOND_MS,
  killSignal: 'SIGKILL',
  maxBuffer: 2 ** 24,
} as const;
const MAX_PIXELS = 8192 * 4352;

/** Playlists and other formats that name further files or addresses are never opened. */
export const UPLOAD_ONLY = [
  ['-protocol_whitelist', 'file'],
  ['-format_whitelist', 'mov,matroska'],
].flat();

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.int().default(0),
  height: z.int().default(0),
  avg_frame_rate: z.string().default(''),
  color_space: z.string().optional(),
  color_transfer: z.string().optional(),
  disposition: z.object({ attached_pic: z.int() }),
});
type Stream = z.infer<typeof streamSchema>;

const contentsSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ duration: z.coerce.number().optional() }),
});
const packetsSchema = z.object({
  packets: z.array(z.object({ pts_time: z.coerce.number().default(0) })),
});

/** All that rendering takes from an upload: numbers and words of our own, and none of its text. */
export interface VideoFacts {
  videoStream: number;
  audioStream: number | null;
  durationS: number;
  /** NaN if the file does not say. */
  framesPerS: number;
  /** `auto` is standard range with a tag. `bt709` and `bt601` are what players assume without. */
  colors: 'hlg' | 'pq' | 'auto' | 'bt709' | 'bt601';
}

const notAVideo = (): ApiError =>
  new ApiError('unsupported', 'This file isn’t a video we can read. Use an MP4, MOV or WebM.');

async function probe<Answer>(
  { FFPROBE_PATH }: Pick<Config, 'FFPROBE_PATH'>,
  question: string[],
  answer: z.ZodType<Answer>,
): Promise<Answer> {
  const args = ['-v', 'quiet', '-of', 'json=compact=1', ...UPLOAD_ONLY, ...question];
  try {
    const { stdout } = await promisify(execFile)(FFPROBE_PATH, args, PROBE_LIMITS);
    return answer.parse(JSON.parse(stdout));
  } catch (error) {
    const neverStarted = error instanceof Error && 'syscall' in error;
    throw neverStarted ? error : notAVideo();
  }
}

/** A WebM that was written as a stream does not state its length. */
async function timeOfLastFrame(
  config: Pick<Config, 'FFPROBE_PATH'>,
  file: string,
  { index }: Stream,
): Promise<number> {
  const question = ['-select_streams', String(index), '-show_entries', 'packet=pts_time', file];
  const { packets } = await probe(config, question, packetsSchema);
  return (packets.at(-1)?.pts_time ?? 0) - (packets[0]?.pts_time ?? 0);
}

function colorsOf({ color_transfer, color_space, width, height }: Stream): VideoFacts['colors'] {
  if (color_transfer === 'arib-std-b67') return 'hlg';
  if (color_transfer === 'smpte2084') return 'pq';
  if (color_space !== undefined) return 'auto';
  return Math.min(width, height) >= 720 ? 'bt709' : 'bt601';
}

/** Refuses, with its cause, what cannot become a card. */
export async function inspectVideo(
  config: Pick<Config, 'FFPROBE_PATH'>,
  file: string,
): Promise<VideoFacts> {
  const { streams, format } = await probe(
    config,
    ['-show_streams', '-show_format', file],
    contentsSchema,
  );
  const [video, audio] = ['video', 'audio'].map((type) =>
    streams.find(
      ({ codec_type, codec_name, disposition }) =>
        codec_type === type && codec_name !== undefined && disposition.attached_pic === 0,
    ),
  );
  if (!video || video.width === 0) throw notAVideo();
  if (video.width * video.height > MAX_PIXELS) {
    throw new ApiError('tooLarge', 'This video’s picture is larger than 8K.');
  }
  const durationS = format.duration ?? (await timeOfLastFrame(config, file, video));
  if (durationS <= 0) throw notAVideo();
  checkVideoLength(durationS);

  const [frames, seconds] = video.avg_frame_rate.split('/');
  return {
    videoStream: video.index,
    audioStream: audio?.index ?? null,
    durationS,
    framesPerS: Number(frames) / Number(seconds),
    colors: colorsOf(video),
  };
}
