import { ApiError, hasErrorCode } from '@lamppost/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useMatchList } from '@/src/friends/contacts/useContactMatches';
import { useSyncState } from '@/src/friends/contacts/useContactSync';
import { useOnline } from '@/src/hooks/useOnline';

export function CheckFailure(): ReactNode {
  const isOnline = useOnline();
  const list = useMatchList();
  const error = useSyncState((state) => state.error) ?? list.error;

  if (!isOnline || hasErrorCode(error, 'offline')) {
    return <Banner icon={WifiOff} text="You’re offline. We’ll catch up when you’re back." />;
  }
  if (!error) return null;
  const text =
    error instanceof ApiError ? error.message : 'Your contacts couldn’t be read. Please try again.';
  return <Banner icon={CircleAlert} tone="danger" text={text} />;
}
