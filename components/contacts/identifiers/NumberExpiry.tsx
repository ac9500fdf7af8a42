import { NUMBER_REMINDER_LEAD_MS } from '@lamppost/core';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useIdentifier, useOffersNumbers } from '@/src/friends/contacts/useIdentifiers';
import { useNow } from '@/src/hooks/useNow';

export function NumberExpiry(): ReactNode {
  const expiresAt = useIdentifier('phone')?.expiresAt;
  const offersNumbers = useOffersNumbers();
  const now = useNow();
  if (!expiresAt || now < expiresAt - NUMBER_REMINDER_LEAD_MS) return null;

  const confirm = {
    label: 'Confirm',
    onPress: () => router.push('/settings/discovery/verify?kind=phone&again=yes'),
  };
  const outlook =
    now < expiresAt
      ? `It stops matching on ${format(expiresAt, 'MMMM d')}.`
      : 'Friends no longer find you by it.';
  return (
    <Banner
      icon={CalendarClock}
      text={`Is your number still yours? ${outlook}`}
      action={offersNumbers ? confirm : undefined}
    />
  );
}
