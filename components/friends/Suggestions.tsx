import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useSuggestions } from '@/src/friends/following/useSuggestions';
import { PersonRow } from './PersonRow';

export function Suggestions(): ReactNode {
  const suggestions = useSuggestions();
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
