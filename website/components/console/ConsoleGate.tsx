'use client';

import type { ReactNode } from 'react';
import { mailCode, signIn, useToken } from '../../src/console/session';
import { QueryProvider } from '../QueryProvider';
import { Doorway } from '../ui/Doorway';
import { MailCodeForm } from '../ui/MailCodeForm';
import { ConsoleFrame } from './ConsoleFrame';

export function ConsoleGate({ children }: { children: ReactNode }): ReactNode {
  const token = useToken();
  if (token === undefined) return null;

  if (token === null) {
    return (
      <main className="flex min-h-dvh px-5">
        <Doorway
          title="Lamppost console"
          message="For moderators. We’ll e-mail you a code to sign in."
        >
          <MailCodeForm sendCode={mailCode} spendCode={signIn} action="Sign in" />
        </Doorway>
      </main>
    );
  }

  // Each sign-in has a cache of its own, which goes with it.
  return (
    <QueryProvider key={token}>
      <ConsoleFrame>{children}</ConsoleFrame>
    </QueryProvider>
  );
}
