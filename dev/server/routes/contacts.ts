import { addIdentifier } from '../../testing/contacts';
import { signUp } from '../client';
import type { DevServer } from '../devServer';

export function addContactRoutes(server: DevServer): void {
  server.app.post<{ Body: { name: string; identifier: string } }>(
    '/dev/contacts/join',
    async ({ body }) => addIdentifier(server, await signUp(server, body.name), body.identifier),
  );
}
