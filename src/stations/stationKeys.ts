import type { LatLon } from '@lamppost/core';
import type { QueryKey } from '@tanstack/react-query';

/** A station's boards lie under its own key, so that one invalidation refreshes them all. */
export const stationKeys = {
  kept: ['stations', 'kept'],
  nearby: ['stations', 'nearby'],
  near: (center: LatLon | null): QueryKey => [...stationKeys.nearby, center],
  preview: (pin: LatLon): QueryKey => ['stations', 'preview', pin],
  station: (id: string): QueryKey => ['stations', id],
  board: (id: string, week: string): QueryKey => [...stationKeys.station(id), 'board', week],
  pastWeeks: (id: string, thisWeek: string): QueryKey => [
    ...stationKeys.station(id),
    'before',
    thisWeek,
  ],
};
