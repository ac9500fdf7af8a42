import type { FollowPolicy } from '@lamppost/core';
import type { ReactNode } from 'react';
import { ChoiceGroup, type Choice } from '@/components/ui/ChoiceGroup';

const CHOICES: Choice<FollowPolicy>[] = [
  {
    value: 'anyone',
    label: 'Anyone',
    detail: 'Any runner can follow you, and then sees the runs that you share with followers.',
  },
  {
    value: 'approved',
    label: 'Only people I approve',
    detail: 'Runners ask first. Only followers see your follower and following lists.',
  },
];

interface FollowPolicyChoiceProps {
  value: FollowPolicy | null;
  onChange: (policy: FollowPolicy) => void;
}

export function FollowPolicyChoice(choice: FollowPolicyChoiceProps): ReactNode {
  return <ChoiceGroup label="Who can follow you" choices={CHOICES} {...choice} />;
}
