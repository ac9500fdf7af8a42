import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FollowListScreen } from '@/components/friends/FollowListScreen';

export default function FollowingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FollowListScreen list="following" ownerId={id} />;
}
