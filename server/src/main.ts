import { readConfig } from './platform/config';
import { runProgram } from './platform/runProgram';
import { realWorld } from './realWorld';
import { createServer } from './server';

runProgram(async () => {
  const config = readConfig(process.env);
  const server = createServer(config, realWorld(config));
  const stopRequested = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  await server.start();
  await stopRequested;
  await server.stop();
});
