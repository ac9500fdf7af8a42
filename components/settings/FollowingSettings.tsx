import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { FollowPolicyChoice } from '@/components/friends/FollowPolicyChoice';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountUpdate } from '@/src/account/useAccountChanges';
import { useFollowPolicy } from '@/src/friends/following/useFollowPolicy';
import { useAccount } from '@/src/store/accountStore';
import { showFailure } from '@/src/store/toastStore';

function ListedSwitch(): ReactNode {
  const saved = useAccount().listed;
  const update = useAccountUpdate();
  return (
    <SwitchRow
      title="Show me in search and lists"
      detail="Off keeps you out of name search, suggestions and other people’s lists. Your profile link still works."
      value={(update.isPending ? update.variables.listed : undefined) ?? saved}
      onChange={(listed) => update.mutate({ listed }, { onError: showFailure })}
    />
  );
}

export function FollowingSettings(): ReactNode {
  const [policy, setPolicy] = useFollowPolicy();
  return (
    <>
      <Section label="Who can follow you">
        <FollowPolicyChoice value={policy} onChange={setPolicy} />
      </Section>
      <Section label="Other runners">
        <Card variant="rows">
          <ListedSwitch />
          <ListRow
            icon={VolumeX}
            title="Muted runners"
            onPress={() => router.push('/settings/muted')}
          />
          <ListRow
            icon={Ban}
            title="Blocked runners"
            onPress={() => router.push('/settings/blocked')}
          />
        </Card>
      </Section>
    </>
  );
}
