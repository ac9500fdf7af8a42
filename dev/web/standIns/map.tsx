import type { MapDevice } from '@/src/devices/map';

export const map: MapDevice = { View: () => null };
