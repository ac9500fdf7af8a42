import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTool } from '../tools';

export const SAMPLE_BUILD_SETTINGS = {
  PUBLIC_URL: 'https://lamppost.example',
  IOS_BUNDLE_ID: 'example.lamppost',
  ANDROID_PACKAGE: 'example.lamppost',
  ANDROID_MAPS_KEY: 'sample',
};

export interface PhoneBundle {
  platform: string;
  bytes: number;
  /** The files that went into it, from the repository's root. */
  sources: string[];
}

const PLATFORMS = ['ios', 'android'];

async function readBundle(output: string, platform: string): Promise<PhoneBundle> {
  const folder = path.join(output, '_expo/static/js', platform);
  const script = path.join(
    folder,
    (await readdir(folder)).find((name) => name.endsWith('.js')) ?? '',
  );
  const { sources } = JSON.parse(await readFile(`${script}.map`, 'utf8')) as { sources: string[] };
  return { platform, sources, bytes: (await readFile(script)).length };
}

/** Bundles the production entry for both phones, as JavaScript: Hermes has no compiler for Linux on Arm. */
export async function exportPhoneBundles(): Promise<PhoneBundle[]> {
  const output = await mkdtemp(path.join(tmpdir(), 'lamppost-bundles-'));
  try {
    await startTool(
      '.',
      ['expo', 'export', '--no-bytecode', '--source-maps', '--output-dir', output],
      SAMPLE_BUILD_SETTINGS,
    ).finished;
    return await Promise.all(PLATFORMS.map((platform) => readBundle(output, platform)));
  } finally {
    await rm(output, { recursive: true, force: true });
  }
}
