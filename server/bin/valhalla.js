// Answers one trace request at a time for src/maps/snapping/valhallaProcess.ts, and ends with it.
// Typed in comments, so that the sources and the bundle start the same file with no build.
import { Actor } from '@valhallajs/valhallajs';

/** @type {{ config: string, actor: Actor } | undefined} */
let loaded;

/**
 * @param {{ config: string, request: object }} order
 * @returns {Promise<void>}
 */
async function answer({ config, request }) {
  try {
    if (loaded?.config !== config) loaded = { config, actor: new Actor(config) };
    process.send?.({ trace: await loaded.actor.traceAttributes(request) });
  } catch (error) {
    const { httpCode, message } = /** @type {Error & { httpCode?: number }} */ (error);
    // Valhalla calls it a bad request when the points follow no street.
    process.send?.(httpCode === 400 ? { trace: null } : { fault: message });
  }
}

process.on('message', answer);
