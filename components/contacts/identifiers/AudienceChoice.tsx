import { AUDIENCES, type Audience } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Section } from '@/components/ui/Section';
import { useMatchList } from '@/src/friends/contacts/useContactMatches';
import { AUDIENCE_LABELS } from './wording';

const CHOICES = AUDIENCES.map((value) => ({ value, label: AUDIENCE_LABELS[value] }));

export function MeansNobodyBanner(): ReactNode {
  if (useMatchList().data?.connected !== false) return null;
  return <Banner text="Until you connect your contacts, “people in my contacts” means nobody." />;
}

interface AudienceChoiceProps {
  label?: string;
  value: Audience | null;
  onChange: (audience: Audience) => void;
}

export function AudienceChoice({
  label = 'Who can find you by it',
  ...choice
}: AudienceChoiceProps): ReactNode {
  return (
    <Section label={label}>
      <ChoiceGroup label={label} choices={CHOICES} {...choice} />
      {choice.value === 'contacts' && <MeansNobodyBanner />}
    </Section>
  );
}
