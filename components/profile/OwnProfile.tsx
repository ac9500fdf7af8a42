import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { RunnerRuns } from '@/components/feed/RunnerRuns';
import { InboxButton } from '@/components/inbox/InboxButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/src/friends/following/useProfile';
import { useShareProfile } from '@/src/friends/following/useShareProfile';
import { useAccount } from '@/src/store/accountStore';
import { ProfileHeader } from './ProfileHeader';

function OwnHeader(): ReactNode {
  const { id, displayName, avatarUrl, followPolicy } = useAccount();
  const profile = useProfile(id).data;
  const share = useShareProfile();
  return (
    <ProfileHeader
      runner={{ ...profile, id, avatarUrl, displayName: displayName ?? '' }}
      notes={[followPolicy === 'anyone' ? 'Anyone can follow you' : 'You approve your followers']}
    >
      <Row gap="sm">
        <Column fill>
          <Button
            label="Edit"
            aria-label="Edit profile"
            icon={Pencil}
            variant="outline"
            size="small"
            onPress={() => router.push('/settings/profile')}
          />
        </Column>
        <Column fill>
          <Button
            label="Share"
            aria-label="Share profile"
            icon={Share}
            variant="outline"
            size="small"
            onPress={share}
          />
        </Column>
      </Row>
    </ProfileHeader>
  );
}

export function OwnProfile({ isTab }: { isTab?: boolean }): ReactNode {
  return (
    <Screen
      fixed
      isTab={isTab}
      title="Profile"
      actions={
        <>
          <InboxButton />
          <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
        </>
      }
    >
      <RunnerRuns runnerId={useAccount().id} header={<OwnHeader />} />
    </Screen>
  );
}
