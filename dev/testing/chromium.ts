import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

// The headless shell is the same engine without the browser's own windows, and so is quicker.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function chromiumLaunchOptions(): LaunchOptions {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  // The preview's map needs WebGL, also where there is no graphics card.
  return { executablePath, args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
}
