'use client';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

// Offline, a call fails at once and the page says so, instead of waiting in silence.
const failAtOnce = { networkMode: 'always', retry: false } as const;

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: failAtOnce, mutations: failAtOnce } }),
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
