/**
 * Where the stats stand, as shares of the room that they leave free: 0 is flush left or top, and
 * 1 is flush right or bottom. So a place means the same at every size, and is never off the card.
 */
export interface StatsPlace {
  x: number;
  y: number;
}

const slide = (share: number, distance: number, room: number): number =>
  room > 0 ? Math.min(1, Math.max(0, share + distance / room)) : share;

/** The drag and the free room are in the same unit. */
export function placeAfterDrag(
  from: StatsPlace,
  drag: { x: number; y: number },
  room: { width: number; height: number },
): StatsPlace {
  return { x: slide(from.x, drag.x, room.width), y: slide(from.y, drag.y, room.height) };
}
