import type { Audience } from '@lamppost/core';
import { useState, type ReactNode } from 'react';
import { ContactsStep } from '@/components/onboarding/ContactsStep';
import { LocationStep } from '@/components/onboarding/LocationStep';
import { NameStep } from '@/components/onboarding/NameStep';
import { NumberStep } from '@/components/onboarding/NumberStep';
import { PrivacyStep } from '@/components/onboarding/PrivacyStep';
import { useFinishOnboarding } from '@/src/account/useAccountChanges';
import { useOffersNumbers } from '@/src/friends/contacts/useIdentifiers';

const STEPS = [NameStep, LocationStep, PrivacyStep, NumberStep, ContactsStep];

export default function OnboardingScreen(): ReactNode {
  const [index, setIndex] = useState(0);
  const [audience, setAudience] = useState<Audience | null>(null);
  const finish = useFinishOnboarding();
  const steps = useOffersNumbers() ? STEPS : STEPS.filter((step) => step !== NumberStep);
  const Step = steps[index] ?? ContactsStep;
  return (
    <Step
      onBack={index > 0 ? () => setIndex(index - 1) : null}
      onDone={() => (index < steps.length - 1 ? setIndex(index + 1) : finish.mutate())}
      isFinishing={finish.isPending}
      audience={audience}
      onAudience={setAudience}
    />
  );
}
