import type { RunView } from '@lamppost/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { useAccount } from '@/src/store/accountStore';

/** Reminds the owner when not everyone can see a run. */
export function AudienceChip({ run }: { run: RunView }): ReactNode {
  if (useAccount().id !== run.runner.id) return null;
  if (run.hidden) return <Chip icon={EyeOff} label="Hidden" tone="danger" />;
  if (run.visibility === 'private') return <Chip icon={Lock} label="Private" tone="muted" />;
  if (run.visibility === 'followers') return <Chip icon={Users} label="Followers" tone="muted" />;
  return null;
}
