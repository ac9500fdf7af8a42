import type { ReactNode } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { useSessionState } from '@/src/store/accountStore';
import { TEST_LOGINS } from '../../demo/people';
import { newcomerEmail, signInAs } from '../../testLogin';
import { location } from '../standIns/location';
import { Action, PanelSection } from './parts';

export function LoginsSection(): ReactNode {
  const services = useServices();
  const { account } = useSessionState();

  // A regular answered the system's prompt long ago.
  async function signInRegular(email: string): Promise<void> {
    if ((await location.access()) === 'undetermined') await location.requestAccess();
    await signInAs(services, email);
  }

  return (
    <PanelSection title="Test logins">
      <div className="row">
        {TEST_LOGINS.map(({ email, name, note }) => (
          <Action
            key={email}
            title={note}
            isOn={account?.email === email}
            onClick={() => signInRegular(email)}
          >
            {name}
          </Action>
        ))}
        <Action onClick={() => signInAs(services, newcomerEmail())}>A new runner</Action>
      </div>
      <p>
        {TEST_LOGINS.find(({ email }) => email === account?.email)?.note ??
          'Or type any address in the app: its mail arrives in the inbox here.'}
      </p>
    </PanelSection>
  );
}
