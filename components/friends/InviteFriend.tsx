import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useShareProfile } from '@/src/friends/following/useShareProfile';

export function InviteFriend(): ReactNode {
  return (
    <Card variant="rows">
      <ListRow
        icon={Send}
        title="Invite a friend"
        detail="Share your profile link"
        onPress={useShareProfile()}
      />
    </Card>
  );
}
