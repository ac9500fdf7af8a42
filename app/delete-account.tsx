import type { DeletionTiming } from '@lamppost/core';
import { useState, type ReactNode } from 'react';
import { ConfirmDeletion } from '@/components/account/ConfirmDeletion';
import { DeletionPlan } from '@/components/account/DeletionPlan';

export default function DeleteAccountScreen(): ReactNode {
  const [when, setWhen] = useState<DeletionTiming>('later');
  const [isDecided, setIsDecided] = useState(false);
  return isDecided ? (
    <ConfirmDeletion when={when} onBack={() => setIsDecided(false)} />
  ) : (
    <DeletionPlan when={when} onChange={setWhen} onDecided={() => setIsDecided(true)} />
  );
}
