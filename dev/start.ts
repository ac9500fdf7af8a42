import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { runProgram } from '@lamppost/server/platform/runProgram';
import { ensureDemo } from './demo/ensureDemo';
import { drawHomeTiles } from './demo/homeTiles';
import { DEV_SERVER_PORT } from './protocol';
import { createDevServer, type DevServer } from './server/devServer';
import { freePort } from './server/ports';
import { keepClockOffset, readClockOffset } from './server/keptClock';
import { ensureLedgerFits } from './server/ledger';
import { devDatabaseUrl, ensureDatabase } from './server/postgres';
import { addDevRoutes } from './server/routes';
import { REPOSITORY, startTool } from './tools';

const PREVIEW_PORT = 8081;

async function startServer(databaseUrl: string, port: number): Promise<DevServer> {
  const folder = path.join(REPOSITORY, '.data');
  const clockFile = path.join(folder, 'clock');
  for (const needed of [folder, path.join(REPOSITORY, 'website/out')])
    await mkdir(needed, { recursive: true });

  const server = await createDevServer({
    databaseUrl,
    folder,
    port,
    clockOffsetMs: readClockOffset(clockFile),
    settings: { HOST: process.env.DEV_HOST },
  });
  keepClockOffset(clockFile, server.clock);
  addDevRoutes(server);
  await ensureLedgerFits(server.ctx);
  await server.start();
  await ensureDemo(server);
  await drawHomeTiles(server);
  return server;
}

/** Asks for the bundle once, so that the printed address opens without a wait. */
async function bundled(previewUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!page) page = await fetch(previewUrl).catch(() => sleep(250, undefined));
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
  await (await fetch(previewUrl + script)).arrayBuffer();
}

runProgram(async () => {
  // Exiting ends the tools too, and the server loses nothing by it.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  const databaseUrl = devDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const [serverPort, previewPort] = [await freePort(DEV_SERVER_PORT), await freePort(PREVIEW_PORT)];
  const previewUrl = `http://localhost:${previewPort}`;

  console.log('Starting Lamppost. The first time takes a minute or two.');
  const bundler = startTool(
    'dev/web',
    ['expo', 'start', '--localhost', '--port', String(previewPort)],
    {
      EXPO_PUBLIC_DEV_SERVER_URL: `http://127.0.0.1:${serverPort}`,
    },
  );
  const ready = Promise.all([
    startServer(databaseUrl, serverPort),
    bundled(previewUrl),
    startTool('website', ['next', 'build']).finished,
  ]).then(([{ url }]) =>
    console.log(`\n  App      ${previewUrl}\n  Website  ${url}\n\nCtrl-C stops it all.`),
  );
  await Promise.all([ready, bundler.finished]);
});
