import type { DevServer } from '../devServer';
import { addConsoleRoutes } from './console';
import { addContactRoutes } from './contacts';
import { addDemoRoutes } from './demo';
import { addFollowingRoutes } from './following';
import { addSignInRoutes } from './signIn';
import { addStateRoutes } from './state';
import { addStreetRoutes } from './streets';

/** The routes under /dev, through which the panel plays the outside world. */
export function addDevRoutes(server: DevServer): void {
  addStateRoutes(server);
  addSignInRoutes(server);
  addStreetRoutes(server);
  addDemoRoutes(server);
  addContactRoutes(server);
  addFollowingRoutes(server);
  addConsoleRoutes(server);
}
