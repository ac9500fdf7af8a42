import { VISIBILITIES, type Visibility } from '@lamppost/core';
import type { ReactNode } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ErrorText } from '@/components/ui/ErrorText';
import { Section } from '@/components/ui/Section';

const LABEL = 'Who can see this run';

const WORDS: Record<Visibility, { label: string; detail: string }> = {
  public: {
    label: 'Public',
    detail:
      'Every runner, with the route’s start and end hidden. At a station, everyone sees you on its leaderboard and on the map.',
  },
  followers: {
    label: 'Followers',
    detail:
      'Your followers, with the route’s start and end hidden. At a station, this run names you only to them.',
  },
  private: {
    label: 'Private',
    detail:
      'Only you. At a station, its distance still counts: as “Private runner”, unless another run there that week names you.',
  },
};

const CHOICES = VISIBILITIES.map((value) => ({ value, ...WORDS[value] }));

interface VisibilityChoiceProps {
  value: Visibility | null;
  onChange: (visibility: Visibility) => void;
  error?: Error | null;
}

export function VisibilityChoice({ error, ...choice }: VisibilityChoiceProps): ReactNode {
  return (
    <Section label={LABEL}>
      <ErrorText error={error} />
      <ChoiceGroup label={LABEL} choices={CHOICES} {...choice} />
    </Section>
  );
}
