import Locate from 'lucide-react-native/icons/locate';
import type { ReactNode } from 'react';
import { LocationLock } from '@/components/location/LocationLock';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocationAccess } from '@/src/location/useLocationAccess';

export function AwaitingPosition(): ReactNode {
  const { access } = useLocationAccess();
  if (access !== undefined && access !== 'granted') {
    return (
      <Card>
        <LocationLock />
      </Card>
    );
  }
  return (
    <Notice
      icon={Locate}
      title="Finding your exact spot…"
      message="A station goes where you stand. GPS is quickest under open sky."
    />
  );
}
