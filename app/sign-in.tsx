import { messageOf } from '@lamppost/core';
import { useState, type ReactNode } from 'react';
import { SignInCodeForm } from '@/components/account/SignInCodeForm';
import { SignInForm } from '@/components/account/SignInForm';
import { Banner } from '@/components/ui/Banner';
import { useLinkSignIn } from '@/src/account/useSignIn';

export default function SignInScreen(): ReactNode {
  const [{ email, isMailed }, setStep] = useState({ email: '', isMailed: false });
  const link = useLinkSignIn();
  const banner = link.error ? (
    <Banner tone="danger" text={messageOf(link.error)} />
  ) : (
    link.isPending && <Banner text="Signing you in…" />
  );

  return isMailed ? (
    <SignInCodeForm
      email={email}
      banner={banner}
      onBack={() => setStep({ email, isMailed: false })}
    />
  ) : (
    <SignInForm
      lastEmail={email}
      banner={banner}
      onMailed={(to) => setStep({ email: to, isMailed: true })}
    />
  );
}
