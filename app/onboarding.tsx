import { useState, type ReactNode } from 'react';
import { LocationStep } from '@/components/onboarding/LocationStep';
import { NameStep } from '@/components/onboarding/NameStep';
import { useFinishOnboarding } from '@/src/account/useAccountChanges';

const STEPS = [NameStep, LocationStep];

export default function OnboardingScreen(): ReactNode {
  const [index, setIndex] = useState(0);
  const finish = useFinishOnboarding();
  const Step = STEPS[index] ?? NameStep;
  return (
    <Step
      onBack={index > 0 ? () => setIndex(index - 1) : null}
      onDone={() => (index < STEPS.length - 1 ? setIndex(index + 1) : finish.mutate())}
    />
  );
}
