import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { ConsoleGate } from '../../components/console/ConsoleGate';

export const metadata: Metadata = { robots: 'noindex' };

export default function ConsoleLayout({ children }: { children: ReactNode }): ReactNode {
  return <ConsoleGate>{children}</ConsoleGate>;
}
