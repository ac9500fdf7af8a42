import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { lastShared } from '../standIns/share';
import { PanelSection } from './parts';

export function ShareSection(): ReactNode {
  const shared = useStore(lastShared);
  if (!shared) return null;
  return (
    <PanelSection title="Share sheet">
      {'text' in shared ? (
        <p>{shared.text}</p>
      ) : (
        <>
          {shared.mimeType.startsWith('image/') && <img src={shared.uri} alt="What was shared" />}
          {shared.mimeType.startsWith('video/') && <video src={shared.uri} controls />}
          <a href={shared.uri} download="lamppost">
            Save the file
          </a>
        </>
      )}
    </PanelSection>
  );
}
