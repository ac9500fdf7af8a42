import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { IdentifierForm } from '@/components/contacts/identifiers/IdentifierForm';
import { shownValue } from '@/components/contacts/identifiers/wording';
import { goBack } from '@/components/ui/Screen';
import { useIdentifier } from '@/src/friends/contacts/useIdentifiers';
import { showToast } from '@/src/store/toastStore';

export default function VerifyIdentifierScreen(): ReactNode {
  const params = useLocalSearchParams();
  const kind = params.kind === 'email' ? 'email' : 'phone';
  const current = useIdentifier(kind);
  return (
    <IdentifierForm
      kind={kind}
      initialText={current && params.again ? shownValue(current) : ''}
      initialAudience={current?.audience ?? null}
      onVerified={() => {
        showToast(kind === 'phone' ? 'Your number is verified.' : 'Your address is verified.');
        goBack();
      }}
    />
  );
}
