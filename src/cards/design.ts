import type { RunView, StatsPlace } from '@lamppost/core';

/** All of a run that a card can show. */
export interface CardRun extends Pick<
  RunView,
  'id' | 'title' | 'distanceM' | 'movingTimeS' | 'avgPaceSPerKm'
> {
  /** Only the server masks, so a run that has not uploaded has none. */
  maskedRoute: string[] | null;
}

export const LAYOUTS = [
  { value: 'bold', label: 'Bold' },
  { value: 'strip', label: 'Strip' },
  { value: 'ticket', label: 'Ticket' },
] as const;
export type CardLayout = (typeof LAYOUTS)[number]['value'];

/** What lies over the photo or video. */
export interface CardDesign {
  run: CardRun;
  layout: CardLayout;
  place: StatsPlace;
}

export const BOTTOM_LEFT: StatsPlace = { x: 0, y: 1 };
