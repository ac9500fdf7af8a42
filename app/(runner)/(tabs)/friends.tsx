import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { ContactMatches } from '@/components/contacts/ContactMatches';
import { NumberExpiry } from '@/components/contacts/identifiers/NumberExpiry';
import { NumberOffer } from '@/components/contacts/identifiers/NumberOffer';
import { FollowRequests } from '@/components/friends/FollowRequests';
import { InviteFriend } from '@/components/friends/InviteFriend';
import { SearchResults } from '@/components/friends/SearchResults';
import { Suggestions } from '@/components/friends/Suggestions';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useMarkSeenOnLeaving, useMatchList } from '@/src/friends/contacts/useContactMatches';
import { useShareProfile } from '@/src/friends/following/useShareProfile';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';

export default function FriendsScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const shareProfile = useShareProfile();
  useRefetchOnReturn(useMatchList().refetch);
  useMarkSeenOnLeaving();

  return (
    <Screen
      isTab
      title="Friends"
      actions={<IconButton icon={Share} label="Share my profile" onPress={shareProfile} />}
    >
      <SearchField label="Search by name" value={typed} onChangeText={setTyped} />
      {typed.trim() ? (
        <SearchResults typed={typed} />
      ) : (
        <>
          <NumberExpiry />
          <FollowRequests />
          <ContactMatches />
          <NumberOffer />
          <InviteFriend />
          <Suggestions />
        </>
      )}
    </Screen>
  );
}
