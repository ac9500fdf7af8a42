import { useEffect } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { keepChecking } from '@/src/services/contacts/keepChecking';

export function useContactChecks(): void {
  const { devices, contactSync } = useServices();
  useEffect(() => keepChecking(devices, contactSync), [devices, contactSync]);
}
