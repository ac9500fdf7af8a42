import { DevSettings } from 'react-native';
import type { Services } from '@/src/services';
import { TEST_LOGINS } from '../demo/people';
import { newcomerEmail, signInAs } from '../testLogin';

export function addLoginsToDevMenu(services: Services): void {
  for (const { name, email } of TEST_LOGINS) {
    DevSettings.addMenuItem(`Sign in as ${name}`, () => signInAs(services, email));
  }
  DevSettings.addMenuItem('Sign in as a new runner', () => signInAs(services, newcomerEmail()));
}
