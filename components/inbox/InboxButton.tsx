import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadCount } from '@/src/inbox/useInbox';

export function InboxButton(): ReactNode {
  const unread = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      badge={unread}
      onPress={() => router.push('/inbox')}
    />
  );
}
