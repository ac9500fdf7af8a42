import { mapCommands } from './maps/commands';
import { moderationCommands } from './moderation/commands';
import { readConfig, SetupError } from './platform/config';
import { runProgram } from './platform/runProgram';
import { realWorld } from './realWorld';
import { createServer } from './server';

const commands = [...mapCommands, ...moderationCommands];

const usage = commands
  .map(({ name, argument, summary }) => `npm run operator -- ${name} ${argument}\n    ${summary}`)
  .join('\n');

runProgram(async () => {
  const [name, argument, ...extra] = process.argv.slice(2);
  const command = commands.find((candidate) => candidate.name === name);
  if (!command || argument === undefined || extra.length > 0) throw new SetupError(usage);

  const config = readConfig(process.env);
  const server = createServer(config, realWorld(config));
  await server.prepare();
  console.log(await command.run(server.ctx, argument));
  await server.stop();
});
