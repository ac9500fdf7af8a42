import BookDashed from 'lucide-react-native/icons/book-dashed';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactNode } from 'react';
import { Spinner } from '@/components/ui/QueryStates';
import { Section } from '@/components/ui/Section';
import { useMatchList, useShownMatches } from '@/src/friends/contacts/useContactMatches';
import { useSyncState } from '@/src/friends/contacts/useContactSync';
import { CheckFailure } from './CheckFailure';
import { CheckProgress } from './CheckProgress';
import { CheckStatus } from './CheckStatus';
import { ContactsAccess } from './ContactsAccess';
import { MatchRows } from './MatchRows';
import { StateCard } from './StateCard';

function NoMatches({ contactCount }: { contactCount: number }): ReactNode {
  const { data, error } = useMatchList();
  if (!data) return error ? null : <Spinner />;
  return contactCount === 0 ? (
    <StateCard
      icon={BookDashed}
      title="No contacts to check"
      detail="When you add some, we’ll look for them. Until then, search by name."
    />
  ) : (
    <StateCard
      icon={UserRoundSearch}
      title="No matches yet"
      detail="When one of your contacts joins, they show up here."
    />
  );
}

export function ContactMatches(): ReactNode {
  const matches = useShownMatches();
  const connection = useSyncState((state) => state.connection);
  const isChecking = useSyncState(({ progress }) => progress !== null);

  return (
    <Section
      label={matches.length > 0 ? `From your contacts · ${matches.length}` : 'From your contacts'}
    >
      <ContactsAccess />
      {connection && (
        <>
          <CheckFailure />
          {matches.length > 0 ? (
            <MatchRows matches={matches} />
          ) : (
            !isChecking &&
            connection.last && <NoMatches contactCount={connection.last.contactCount} />
          )}
          {isChecking ? <CheckProgress /> : <CheckStatus last={connection.last} />}
        </>
      )}
    </Section>
  );
}
