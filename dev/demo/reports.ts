import type { DevServer } from '../server/devServer';
import type { Cast } from './cast';

export const seedReports: (server: DevServer, cast: Cast) => Promise<void> = () =>
  Promise.resolve();
