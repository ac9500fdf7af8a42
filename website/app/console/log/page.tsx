import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { ActionLog } from '../../../components/console/ActionLog';

export const metadata: Metadata = { title: 'Action log' };

export default function ActionLogPage(): ReactNode {
  return <ActionLog />;
}
