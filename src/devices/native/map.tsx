import type { MapDevice } from '../map';

export const map: MapDevice = { View: () => null };
