import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { RunnerLanding } from '../../../components/site/RunnerLanding';

export const metadata: Metadata = { title: 'Run with a friend', robots: 'noindex' };

export default function RunnerPage(): ReactNode {
  return <RunnerLanding />;
}
