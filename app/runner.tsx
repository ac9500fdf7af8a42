import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Spinner } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { useProfileLinkArrival } from '@/src/friends/following/usePendingProfileLink';

export default function ProfileLinkScreen(): ReactNode {
  useProfileLinkArrival(useLocalSearchParams<{ id?: string }>().id);
  return (
    <Screen onBack={null}>
      <Spinner />
    </Screen>
  );
}
