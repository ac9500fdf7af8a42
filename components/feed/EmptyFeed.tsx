import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

export function EmptyFeed(): ReactNode {
  return (
    <Notice
      icon={Newspaper}
      title="Follow runners or run at a station"
      message="Your runs, and those of the runners you follow, will show here."
    >
      <Button label="Find friends" onPress={() => router.navigate('/friends')} />
      <Button label="Open the map" variant="outline" onPress={() => router.navigate('/')} />
    </Notice>
  );
}
