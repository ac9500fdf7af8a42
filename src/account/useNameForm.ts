import { useState } from 'react';
import { useAccount } from '@/src/store/accountStore';
import { useAccountUpdate } from './useAccountChanges';

export interface NameForm {
  name: string;
  setName: (typed: string) => void;
  save: () => void;
  isSaving: boolean;
  error: Error | null;
}

export function useNameForm(onSaved: () => void): NameForm {
  const { displayName } = useAccount();
  const update = useAccountUpdate();
  const [typed, setName] = useState<string | null>(null);
  const name = typed ?? displayName ?? '';
  return {
    name,
    setName,
    save: () => update.mutate({ displayName: name }, { onSuccess: onSaved }),
    isSaving: update.isPending,
    error: update.error,
  };
}
