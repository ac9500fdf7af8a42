import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { DeleteAccount } from '../../../components/site/DeleteAccount';

export const metadata: Metadata = { title: 'Delete your account' };

export default function DeleteAccountPage(): ReactNode {
  return <DeleteAccount />;
}
