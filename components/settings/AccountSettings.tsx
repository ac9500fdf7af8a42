import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSignOut } from '@/src/account/useSignOut';
import { useServices } from '@/src/hooks/useServices';
import { useAccount } from '@/src/store/accountStore';

export function AccountSettings(): ReactNode {
  const { serverUrl } = useServices().devices;
  const { email } = useAccount();
  const signOut = useSignOut();
  return (
    <Section label="Account">
      <Card variant="rows">
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          detail="What we store, and who sees it"
          onPress={() => Linking.openURL(`${serverUrl}/privacy/`)}
        />
        <ListRow
          icon={Download}
          title="Download my data"
          detail="Your runs as GPX, and all the rest"
          onPress={() => router.push('/settings/data')}
        />
        <ListRow
          icon={LogOut}
          title="Sign out"
          detail={email ?? 'Signed in with Apple'}
          onPress={signOut.mutate}
        />
        <ListRow
          icon={Trash}
          title="Delete account"
          tone="danger"
          onPress={() => router.push('/delete-account')}
        />
      </Card>
    </Section>
  );
}
