'use client';

import { useEffect, type ReactNode } from 'react';
import { usePageUrl } from '../../src/usePageUrl';
import { AppLanding } from './AppLanding';

/** Only the app spends the token, so a mail scanner that opens this page uses nothing up. */
export function SignInLanding(): ReactNode {
  const url = usePageUrl();
  const appUrl = url && /^#[\w-]+$/.test(url.hash) ? `lamppost://sign-in${url.hash}` : null;

  useEffect(() => {
    if (appUrl) window.location.assign(appUrl);
  }, [appUrl]);

  if (!url) return null;
  return appUrl ? (
    <AppLanding
      title="Sign in to Lamppost"
      message="Not on your phone? Type the code from the e-mail into the app instead."
      appUrl={appUrl}
    />
  ) : (
    <AppLanding
      title="This link is incomplete"
      message="Open it again from the e-mail, or type the e-mail’s code into the app."
    />
  );
}
