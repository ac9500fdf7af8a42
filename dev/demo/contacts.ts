import { identifiersApi } from '@lamppost/core';
import type { DevServer } from '../server/devServer';
import { addIdentifier } from '../testing/contacts';
import { demoNumber, MIA_GMAIL } from './addressBook';
import type { Cast } from './cast';
import { DEMO_NAMES } from './people';

export async function seedContacts(server: DevServer, cast: Cast): Promise<void> {
  await Promise.all(
    DEMO_NAMES.map(async (name) => {
      // Sam is in the demo's address book, and still is not found.
      const audience = name === 'Sam Lee' ? 'nobody' : 'anyone';
      await addIdentifier(server, cast[name], demoNumber(name), audience);
      await cast[name].call(identifiersApi.setAudience, { body: { audience } });
    }),
  );
  await addIdentifier(server, cast['Mia Kaiser'], MIA_GMAIL);
  // The panel's inbox starts without these spent codes.
  server.inbox.messages.length = 0;
}
