import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { MAX_VIDEO_WITH_SLACK_S, SECOND_MS } from '@lamppost/core';
import type { Config } from '../platform/config';
import { filterGraphOf, frameRateOf } from './filters';
import { UPLOAD_ONLY, type VideoFacts } from './probe';

export const RENDER_LIMIT_S = 180;

export interface Rendering {
  facts: VideoFacts;
  /** A PNG of the card's size. */
  overlay: Buffer;
  paths: { source: string; mp4: string; poster: string };
}

function argumentsOf({ facts, paths }: Rendering): string[] {
  return [
    ['-v', 'error', '-nostdin', '-y', '-progress', 'pipe:1'],
    [...UPLOAD_ONLY, '-i', paths.source],
    ['-f', 'png_pipe', '-i', 'pipe:0'],
    ['-filter_complex', filterGraphOf(facts)],

    ['-map', '[card]', '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '22'],
    ['-maxrate', '8M', '-bufsize', '16M'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    facts.audioStream === null ? [] : ['-map', `0:${facts.audioStream}`, '-c:a', 'aac', '-ac', '2'],
    ['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart'],
    // A file may be longer than it says.
    ['-t', String(MAX_VIDEO_WITH_SLACK_S), '-f', 'mp4', paths.mp4],

    ['-map', '[poster]', '-c:v', 'png', '-f', 'image2pipe', paths.poster],
  ].flat();
}

/** Yields the share that is done, about twice a second. Leaving the loop stops ffmpeg. */
export async function* render(
  { FFMPEG_PATH }: Pick<Config, 'FFMPEG_PATH'>,
  rendering: Rendering,
): AsyncGenerator<number> {
  const ffmpeg = spawn(FFMPEG_PATH, argumentsOf(rendering), {
    timeout: RENDER_LIMIT_S * SECOND_MS,
    killSignal: 'SIGKILL',
  });
  await once(ffmpeg, 'spawn');
  const closed = once(ffmpeg, 'close');
  let lastComplaint = '';
  ffmpeg.stderr.on('data', (text: Buffer) => {
    lastComplaint = text.toString().trim().split('\n').at(-1) ?? '';
  });
  // If ffmpeg gives up before it reads the overlay, its exit code says so.
  ffmpeg.stdin.on('error', () => undefined).end(rendering.overlay);

  const frameCount = rendering.facts.durationS * frameRateOf(rendering.facts);
  try {
    for await (const line of createInterface(ffmpeg.stdout)) {
      const [name, value] = line.split('=');
      if (name === 'frame') yield Math.min(1, Number(value) / frameCount);
    }
    await closed;
  } finally {
    ffmpeg.kill('SIGKILL');
    ffmpeg.stdout.destroy();
    await closed;
  }
  if (ffmpeg.exitCode !== 0)
    throw new Error(`ffmpeg failed: ${ffmpeg.signalCode ?? lastComplaint}`);
}
