import type { DevServer } from '../server/devServer';
import type { Cast } from './cast';

export const seedRuns: (server: DevServer, cast: Cast) => Promise<void> = () => Promise.resolve();
