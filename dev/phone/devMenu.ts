import { registerDevMenuItems } from 'expo-dev-client';
import type { Services } from '@/src/services';
import { TEST_LOGINS } from '../demo/people';
import { newcomerEmail, signInAs } from '../testLogin';

export function addLoginsToDevMenu(services: Services): void {
  void registerDevMenuItems([
    ...TEST_LOGINS.map(({ name, email }) => ({
      name: `Sign in as ${name}`,
      callback: () => void signInAs(services, email),
    })),
    { name: 'Sign in as a new runner', callback: () => void signInAs(services, newcomerEmail()) },
  ]);
}
