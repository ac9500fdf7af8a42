import { messageOf } from '@lamppost/core';
import { useState, type ReactNode } from 'react';
import { Farewell } from '@/components/account/Farewell';
import { SignInCodeForm } from '@/components/account/SignInCodeForm';
import { SignInForm } from '@/components/account/SignInForm';
import { Banner } from '@/components/ui/Banner';
import { useDepartureState } from '@/src/account/useDeletion';
import { useLinkSignIn } from '@/src/account/useSignIn';

export default function SignInScreen(): ReactNode {
  const [{ email, isMailed }, setStep] = useState({ email: '', isMailed: false });
  const { isAsking, farewell } = useDepartureState();
  const link = useLinkSignIn();
  const banner = link.error ? (
    <Banner tone="danger" text={messageOf(link.error)} />
  ) : (
    link.isPending && <Banner text="Signing you in…" />
  );

  if (isAsking || farewell) return <Farewell />;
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
