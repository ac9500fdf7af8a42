import type { DevServer } from '../server/devServer';
import { signUpCast, type Cast } from './cast';
import { seedContacts } from './contacts';
import { seedDeletion } from './deletion';
import { seedFollows } from './follows';
import { seedReactions } from './reactions';
import { seedReports } from './reports';
import { seedRuns } from './runs';

export async function seedDemo(server: DevServer): Promise<Cast> {
  const cast = await signUpCast(server);
  await seedFollows(server, cast);
  await seedContacts(server, cast);
  await seedRuns(server, cast);
  await seedReactions(server, cast);
  await seedReports(server, cast);
  await seedDeletion(server, cast);
  return cast;
}
