import { catchDemoUp } from '../../demo/ensureDemo';
import type { DevServer } from '../devServer';

export function addDemoRoutes(server: DevServer): void {
  server.app.post('/dev/catch-up', () => catchDemoUp(server).then(() => ({})));
}
