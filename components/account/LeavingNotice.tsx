import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { calendarDay, dayAndTime } from '@/src/account/dates';
import { useEraseNow, useOwnDeletion } from '@/src/account/useDeletion';
import { useKeepAccount } from '@/src/account/useKeepAccount';
import { useSignOut } from '@/src/account/useSignOut';
import { Announcement } from './Announcement';
import { ExportCard } from './ExportCard';
import { WaysOut } from './WaysOut';

export function LeavingNotice({ onProofNeeded }: { onProofNeeded: () => void }): ReactNode {
  const deletion = useOwnDeletion();
  const keep = useKeepAccount();
  const erase = useEraseNow(onProofNeeded);
  const signOut = useSignOut('Your account will still be erased on its date.');
  const canKeep = deletion.data?.canKeep;

  const footer = (
    <>
      {canKeep && (
        <Button
          label="Keep my account"
          busy={keep.isPending}
          disabled={erase.isPending}
          onPress={() => keep.mutate()}
        />
      )}
      <WaysOut
        onSignOut={() => signOut.mutate()}
        deletion={
          canKeep
            ? {
                label: 'Erase now',
                busy: erase.isPending,
                disabled: keep.isPending,
                onPress: () => erase.mutate(),
              }
            : undefined
        }
      />
    </>
  );
  return (
    <Screen onBack={null} footer={footer}>
      <Loaded query={deletion}>
        {({ dueAt }) =>
          canKeep ? (
            <>
              <Announcement
                icon={CalendarClock}
                title={`Your account will be erased on ${calendarDay(dueAt)}`}
              >
                It is hidden from other runners. Signing in cancels nothing: to stay, tap “Keep my
                account” before {dayAndTime(dueAt)}.
              </Announcement>
              <ExportCard endsAt={dueAt} />
            </>
          ) : (
            <Announcement icon={CalendarClock} title="Your account is being erased">
              Its date has come, so it can no longer be kept. You are welcome to start afresh.
            </Announcement>
          )
        }
      </Loaded>
    </Screen>
  );
}
