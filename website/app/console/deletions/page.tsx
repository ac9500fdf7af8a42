import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { Deletions } from '../../../components/deletions/Deletions';

export const metadata: Metadata = { title: 'Deletions' };

export default function DeletionsPage(): ReactNode {
  return <Deletions />;
}
