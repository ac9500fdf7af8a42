import type { ReactNode } from 'react';
import { MODERATOR_EMAIL } from '../../demo/people';
import { serverUrl } from '../serverUrl';
import { Action, PanelSection } from './parts';

const openPage = (path: string): unknown => window.open(serverUrl + path, '_blank', 'noopener');

export function ConsoleSection(): ReactNode {
  return (
    <PanelSection title="Website">
      <div className="row">
        <Action onClick={() => openPage('/dev/console')}>Moderators’ console</Action>
        <Action onClick={() => openPage('/')}>Public pages</Action>
      </div>
      <p>
        The console opens signed in as <b>{MODERATOR_EMAIL}</b>. Report something in the app, and it
        joins the queue.
      </p>
    </PanelSection>
  );
}
