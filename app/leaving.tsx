import { useState, type ReactNode } from 'react';
import { ConfirmDeletion } from '@/components/account/ConfirmDeletion';
import { LeavingNotice } from '@/components/account/LeavingNotice';

export default function LeavingScreen(): ReactNode {
  const [needsProof, setNeedsProof] = useState(false);
  return needsProof ? (
    <ConfirmDeletion when="now" onBack={() => setNeedsProof(false)} />
  ) : (
    <LeavingNotice onProofNeeded={() => setNeedsProof(true)} />
  );
}
