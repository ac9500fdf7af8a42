import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sunset from 'lucide-react-native/icons/sunset';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { calendarDay } from '@/src/account/dates';
import { useDepartureState } from '@/src/account/useDeletion';
import { useServices } from '@/src/hooks/useServices';
import { Announcement } from './Announcement';

export function Farewell(): ReactNode {
  const { dismissFarewell } = useServices().departures;
  const { farewell } = useDepartureState();
  // The server can end the sign-in before its answer has arrived.
  if (!farewell)
    return (
      <Screen onBack={null}>
        <Spinner />
      </Screen>
    );

  const { dueAt, isWiped } = farewell;
  return (
    <Screen onBack={null} footer={<Button label="Done" onPress={dismissFarewell} />}>
      <Announcement
        icon={Sunset}
        title={
          dueAt === null
            ? 'Your account is being erased'
            : `Your account will be erased on ${calendarDay(dueAt)}`
        }
      >
        Other runners no longer see you, and you are signed out everywhere. Thank you for running
        with us.
      </Announcement>
      <Column>
        <ListRow
          icon={Smartphone}
          title={isWiped ? 'This phone is cleared' : 'Clearing this phone…'}
          detail="Any other phone of yours clears itself when you open Lamppost on it after the erasure."
        />
        {dueAt === null ? (
          <ListRow
            icon={Mail}
            title="One last e-mail"
            detail="If we have your address, we write when it is done, and then forget that too."
          />
        ) : (
          <ListRow
            icon={Undo2}
            title="Changed your mind?"
            detail="Sign in before then and tap “Keep my account”."
          />
        )}
      </Column>
    </Screen>
  );
}
