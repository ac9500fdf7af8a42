import type { ReactNode } from 'react';
import type { MapViewProps } from '@/src/devices/map';
import { useServices } from '@/src/hooks/useServices';
import { useScheme } from '@/src/theme';

/** The map as every screen uses it. It fills its parent. */
export function StreetMap(props: Omit<MapViewProps, 'scheme'>): ReactNode {
  const { map } = useServices().devices;
  return <map.View scheme={useScheme()} {...props} />;
}
