import type { Account } from '@lamppost/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import type { SessionState } from '@/src/services/session';

export function useSessionState(): SessionState {
  return useStore(useServices().session.state);
}

/** For screens behind sign-in. While one animates away after sign-out, it keeps the last account. */
export function useAccount(): Account {
  const { account } = useSessionState();
  const [last, setLast] = useState(account);
  if (account && account !== last) setLast(account);
  const shown = account ?? last;
  if (!shown) throw new Error('This screen needs a signed-in account');
  return shown;
}
