import { inSentence, type RunnerProfile } from '@lamppost/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { RunnerRuns } from '@/components/feed/RunnerRuns';
import { FollowButton } from '@/components/friends/FollowButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { QueryFallback, shownData } from '@/components/ui/QueryStates';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { reasonsToKnow } from '@/src/friends/following/reasons';
import { useProfile } from '@/src/friends/following/useProfile';
import { useRelationshipAction } from '@/src/friends/following/useRelationshipAction';
import { useRunnerMenu } from '@/src/friends/following/useRunnerMenu';
import { ProfileHeader } from './ProfileHeader';

interface Props {
  profile: RunnerProfile;
}

function MenuButton({ profile }: Props): ReactNode {
  return (
    <IconButton
      icon={Ellipsis}
      label="More about this runner"
      onPress={useRunnerMenu(profile, goBack)}
    />
  );
}

function RequestCard({ profile }: Props): ReactNode {
  const act = useRelationshipAction(profile);
  return (
    <Card>
      <Text variant="strong">{inSentence(profile.displayName)} wants to follow you</Text>
      <Row gap="sm">
        <Column fill>
          <Button label="Approve" size="small" onPress={() => act('approve')} />
        </Column>
        <Column fill>
          <Button label="Decline" size="small" variant="outline" onPress={() => act('decline')} />
        </Column>
      </Row>
    </Card>
  );
}

function Header({ profile }: Props): ReactNode {
  const act = useRelationshipAction(profile);
  const policyNote = profile.showsLists ? [] : ['Approves their followers'];
  return (
    <>
      <ProfileHeader runner={profile} notes={[...reasonsToKnow(profile), ...policyNote]}>
        <FollowButton person={profile} size="regular" />
      </ProfileHeader>
      {profile.incoming === 'requested' && <RequestCard profile={profile} />}
      {profile.muted && (
        <Banner
          icon={VolumeX}
          text="Their runs stay out of your feed."
          action={{ label: 'Unmute', onPress: () => act('unmute') }}
        />
      )}
    </>
  );
}

export function OtherProfile({ runnerId }: { runnerId: string }): ReactNode {
  const query = useProfile(runnerId);
  const profile = shownData(query);
  if (!profile) {
    return (
      <Screen title="Runner">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen fixed title="Runner" actions={<MenuButton profile={profile} />}>
      <RunnerRuns runnerId={profile.id} header={<Header profile={profile} />} />
    </Screen>
  );
}
