import type { Person } from '@lamppost/core';
import { memo, useState, type ReactNode } from 'react';
import { PersonRow } from '@/components/friends/PersonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ShownMatch } from '@/src/friends/contacts/useContactMatches';
import { useDismissMatch } from '@/src/friends/contacts/useDismissMatch';

const FIRST_ROWS = 10;
const MORE_ROWS = 25;

function detailOf({ savedAs, isNew }: ShownMatch): ReactNode {
  if (!isNew) return savedAs ? `Saved as ${savedAs}` : 'Saved without a name';
  return (
    <>
      <Text variant="smallStrong" tone="accent">
        New
      </Text>
      {savedAs && ` · ${savedAs}`}
    </>
  );
}

const MatchRow = memo(function MatchRow({
  onDismiss,
  ...match
}: ShownMatch & { onDismiss: (person: Person) => void }): ReactNode {
  return (
    <PersonRow
      person={match.person}
      detail={detailOf(match)}
      onDismiss={() => onDismiss(match.person)}
    />
  );
});

export function MatchRows({ matches }: { matches: ShownMatch[] }): ReactNode {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const dismiss = useDismissMatch();
  const more = Math.min(MORE_ROWS, matches.length - limit);
  return (
    <Card variant="rows">
      {matches.slice(0, limit).map((match) => (
        <MatchRow key={match.person.id} {...match} onDismiss={dismiss} />
      ))}
      {more > 0 && (
        <Button
          label={`Show ${more} more`}
          variant="link"
          size="small"
          onPress={() => setLimit(limit + more)}
        />
      )}
    </Card>
  );
}
