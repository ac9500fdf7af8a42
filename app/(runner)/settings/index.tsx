import type { ReactNode } from 'react';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DiscoverySettings } from '@/components/settings/DiscoverySettings';
import { FollowingSettings } from '@/components/settings/FollowingSettings';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { PrivacyZoneSettings } from '@/components/settings/PrivacyZoneSettings';
import { RunningSettings } from '@/components/settings/RunningSettings';
import { Screen } from '@/components/ui/Screen';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <RunningSettings />
      <PrivacyZoneSettings />
      <DiscoverySettings />
      <FollowingSettings />
      <NotificationSettings />
      <AccountSettings />
    </Screen>
  );
}
