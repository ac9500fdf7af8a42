import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useShownMatches } from '@/src/friends/contacts/useContactMatches';
import { useSuggestions } from '@/src/friends/following/useSuggestions';
import { PersonRow } from './PersonRow';

/** Without the contact matches, which have their rows on the same screen. */
export function Suggestions(): ReactNode {
  const matchedIds = new Set(useShownMatches().map(({ person }) => person.id));
  const suggestions = useSuggestions().filter(({ id }) => !matchedIds.has(id));
  if (suggestions.length === 0) return null;
  return (
    <Section label="Runners you may know">
      <Card variant="rows">
        {suggestions.map((person) => (
          <PersonRow key={person.id} person={person} />
        ))}
      </Card>
    </Section>
  );
}
