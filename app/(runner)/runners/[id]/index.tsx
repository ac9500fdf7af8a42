import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OtherProfile } from '@/components/profile/OtherProfile';
import { OwnProfile } from '@/components/profile/OwnProfile';
import { useAccount } from '@/src/store/accountStore';

export default function RunnerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAccount().id === id ? <OwnProfile /> : <OtherProfile runnerId={id} />;
}
