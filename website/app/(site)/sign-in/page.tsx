import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { SignInLanding } from '../../../components/site/SignInLanding';

export const metadata: Metadata = { title: 'Sign in', robots: 'noindex' };

export default function SignInPage(): ReactNode {
  return <SignInLanding />;
}
