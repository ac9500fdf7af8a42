import type { ReactNode } from 'react';
import { LinkButton } from '../ui/Button';
import { Doorway } from '../ui/Doorway';
import { InstallLinks } from './InstallLinks';

interface AppLandingProps {
  title: string;
  message: string;
  appUrl?: string;
}

/** Where a link into the app lands when the phone did not hand it to the app by itself. */
export function AppLanding({ title, message, appUrl }: AppLandingProps): ReactNode {
  return (
    <Doorway title={title} message={message}>
      {appUrl && <LinkButton href={appUrl}>Open Lamppost</LinkButton>}
      <section className="grid gap-3 border-t pt-6 text-center">
        <h2 className="caps">Don’t have the app?</h2>
        <InstallLinks variant="outline" />
      </section>
    </Doorway>
  );
}
