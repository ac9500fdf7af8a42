import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { inbox } from '../standIns/clock';
import { Action, PanelSection } from './parts';

export function InboxSection(): ReactNode {
  const newest = useStore(inbox).messages.slice(-4).reverse();
  return (
    <PanelSection title="Mail and texts">
      {newest.length === 0 && <p>Whatever the server sends arrives here.</p>}
      {newest.map(({ id, to, subject, text, code, link }) => (
        <div key={id}>
          <details>
            <summary>
              <b>{subject}</b> to {to}
            </summary>
            <p>{text}</p>
          </details>
          <div className="row">
            {code && (
              <p>
                Code <b>{code}</b>
              </p>
            )}
            {link?.includes('/sign-in#') && (
              <Action isMain onClick={() => router.navigate(`/sign-in${new URL(link).hash}`)}>
                Open the link
              </Action>
            )}
          </div>
        </div>
      ))}
    </PanelSection>
  );
}
