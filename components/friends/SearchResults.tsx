import type { IntroducedPerson } from '@lamppost/core';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/QueryStates';
import { Section } from '@/components/ui/Section';
import { useNameSearch } from '@/src/friends/following/useNameSearch';
import { usePendingChanges } from '@/src/friends/following/usePendingChanges';
import { useShareProfile } from '@/src/friends/following/useShareProfile';
import { PersonRow } from './PersonRow';

function Found({ items, hasMore }: { items: IntroducedPerson[]; hasMore: boolean }): ReactNode {
  const people = usePendingChanges(items);
  const share = useShareProfile();
  if (people.length === 0) {
    return (
      <Notice
        icon={SearchX}
        title="Nobody by that name"
        message="They may go by another name, or keep out of search. Send them your link instead."
      >
        <Button label="Share my profile link" variant="outline" onPress={share} />
      </Notice>
    );
  }
  return (
    <Section
      label="Runners"
      note={hasMore ? 'More runners match. Type more of the name to narrow it down.' : undefined}
    >
      <Card variant="rows">
        {people.map((person) => (
          <PersonRow key={person.id} person={person} />
        ))}
      </Card>
    </Section>
  );
}

export function SearchResults({ typed }: { typed: string }): ReactNode {
  return <Loaded query={useNameSearch(typed)}>{(found) => <Found {...found} />}</Loaded>;
}
