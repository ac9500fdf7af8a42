import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { Announcement } from '@/components/account/Announcement';
import { explainContacts } from '@/components/contacts/ContactsAccess';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { goBack, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export default function WelcomeBackScreen(): ReactNode {
  return (
    <Screen onBack={null} footer={<Button label="Done" onPress={goBack} />}>
      <Announcement icon={PartyPopper} title="Welcome back">
        Your account stays, with its runs, followers and leaderboard places. Runners who approve
        their followers have been asked to approve you again.
      </Announcement>
      <Section
        label="Set up again"
        note="We forgot these when you asked to leave. Both are in Settings too."
      >
        <Card variant="rows">
          <ListRow
            icon={HeartPulse}
            title="Pair a heart rate sensor"
            detail="A chest strap or an armband"
            onPress={() => router.push('/settings/heart-rate')}
          />
          <ListRow
            icon={BookUser}
            title="Reconnect contacts"
            detail="Find the runners among them"
            onPress={explainContacts}
          />
        </Card>
      </Section>
    </Screen>
  );
}
