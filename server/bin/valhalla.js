// Answers one trace request at a time for src/maps/snapping/valhallaProcess.ts, and ends with it.
import { Actor } from '@valhallajs/valhallajs';

let loaded;

process.on('message', async ({ config, request }) => {
  if (loaded?.config !== config) loaded = { config, actor: new Actor(config) };
  try {
    process.send({ trace: await loaded.actor.traceAttributes(request) });
  } catch ({ httpCode, message }) {
    // Valhalla calls it a bad request when the points follow no street.
    process.send(httpCode === 400 ? { trace: null } : { fault: message });
  }
});
