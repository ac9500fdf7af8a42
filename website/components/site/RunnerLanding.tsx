'use client';

import { idSchema } from '@lamppost/core';
import type { ReactNode } from 'react';
import { usePageUrl } from '../../src/usePageUrl';
import { AppLanding } from './AppLanding';

/**
 * Asks the server nothing about the runner. It waits for a tap, since most readers are invited
 * friends without the app, whom an iPhone would greet with an error.
 */
export function RunnerLanding(): ReactNode {
  const url = usePageUrl();
  if (!url) return null;
  const id = idSchema.safeParse(url.searchParams.get('id')).data;
  return id ? (
    <AppLanding
      title="Run with a friend"
      message="Someone shared a Lamppost profile with you. Open it in the app to follow their runs."
      appUrl={`lamppost://runner?id=${id}`}
    />
  ) : (
    <AppLanding
      title="This link is incomplete"
      message="Ask your friend to share it again, or search for their name in the app."
    />
  );
}
