import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useWelcomeBack } from '@/src/account/useKeepAccount';
import { useContactChecks } from '@/src/friends/contacts/useContactChecks';
import { usePendingProfileLink } from '@/src/friends/following/usePendingProfileLink';
import { usePushMessages } from '@/src/inbox/usePushMessages';
import { useRunUpkeep } from '@/src/runs/useRunUpkeep';

export const unstable_settings = { anchor: '(tabs)' };

export default function RunnerLayout(): ReactNode {
  useRunUpkeep();
  useContactChecks();
  usePushMessages();
  usePendingProfileLink();
  useWelcomeBack();
  return <Stack screenOptions={{ headerShown: false }} />;
}
