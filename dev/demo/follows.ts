import { notificationsApi } from '@lamppost/core';
import type { DevServer } from '../server/devServer';
import { follow, tapFollow } from '../testing/following';
import type { Cast } from './cast';
import { DEMO_NAMES, type DemoName } from './people';

const NORA_FOLLOWS: DemoName[] = [
  'Jon Beck',
  'Tim Ospelt',
  'Lina Marxer',
  'Noah Büchel',
  'Zoë Hasler',
  'Sara Nigg',
  'Inès Moreau',
  'Amara Okafor',
  'Yuki Tanaka',
  'Mateo García',
  'Selin Yılmaz',
  'Maximiliane Batliner-Hohenberg',
];

const FOLLOW_NORA: DemoName[] = [
  'Jon Beck',
  'Tim Ospelt',
  'Lina Marxer',
  'Zoë Hasler',
  'Sara Nigg',
  'Amara Okafor',
  'Mateo García',
  'Clara Hilti',
  'Ben Walser',
];

/** Everyone else follows those who stand this far down the cast, which gives friends in common. */
const STRIDES = [1, 2, 5, 11, -1];

export async function seedFollows(server: DevServer, cast: Cast): Promise<void> {
  const nora = cast['Nora Frick'];
  const others = DEMO_NAMES.slice(1).map((name) => cast[name]);
  await Promise.all(
    others.map(async (runner, place) => {
      const followees = STRIDES.flatMap(
        (stride) => others.at((place + stride) % others.length) ?? [],
      );
      for (const followee of followees) await follow(runner, followee);
    }),
  );

  for (const name of NORA_FOLLOWS) await follow(nora, cast[name]);
  for (const name of FOLLOW_NORA) await follow(cast[name], nora);
  await nora.call(notificationsApi.markRead, { body: { through: server.clock.now() } });
  await follow(cast['Leo Sele'], nora);
  for (const asker of [nora, cast['Eva Wolf']]) await tapFollow(asker, cast['Ada Ritter']);
}
