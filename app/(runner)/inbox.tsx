import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { InboxRow } from '@/components/inbox/InboxRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/src/hooks/useNow';
import { useInbox } from '@/src/inbox/useInbox';

export default function InboxScreen(): ReactNode {
  const now = useNow();
  return (
    <Screen fixed title="Inbox">
      <PagedList
        query={useInbox()}
        keyOf={({ id }) => id}
        renderItem={(item) => <InboxRow item={item} now={now} />}
        empty={
          <Notice
            icon={Bell}
            title="All quiet"
            message="New followers, requests, cheers and comments will show here."
          >
            <Button label="Find friends" onPress={() => router.dismissTo('/friends')} />
          </Notice>
        }
      />
    </Screen>
  );
}
