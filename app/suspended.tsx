import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Announcement } from '@/components/account/Announcement';
import { ExportCard } from '@/components/account/ExportCard';
import { WaysOut } from '@/components/account/WaysOut';
import { Button } from '@/components/ui/Button';
import { StaleBanner } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAbout } from '@/src/account/useAbout';
import { useSignOut } from '@/src/account/useSignOut';
import { showToast } from '@/src/store/toastStore';

const writeTo = (address: string): Promise<unknown> =>
  Linking.openURL(`mailto:${address}`).catch(() => showToast('This phone has no mail app.'));

export default function SuspendedScreen(): ReactNode {
  const about = useAbout();
  const signOut = useSignOut();
  const address = about.data?.operatorEmail;
  const footer = (
    <>
      {address && <Button label="Write to us" icon={Mail} onPress={() => writeTo(address)} />}
      <WaysOut
        deletion={{ label: 'Delete account', onPress: () => router.push('/delete-account') }}
        onSignOut={() => signOut.mutate()}
      />
    </>
  );
  return (
    <Screen onBack={null} footer={footer}>
      <StaleBanner query={about} />
      <Announcement icon={ShieldAlert} title="Your account is suspended">
        After a report, a moderator has hidden your profile, runs and comments. Nothing is deleted.
        If you think this is a mistake, write to{' '}
        {address ? <Text variant="strong">{address}</Text> : 'us'}.
      </Announcement>
      <ExportCard />
    </Screen>
  );
}
