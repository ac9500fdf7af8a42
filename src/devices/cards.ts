import type { ComponentType, RefObject } from 'react';

export interface CardDevices {
  /**
   * Returns the URI of a PNG of exactly this many pixels, in the app's cache. It is transparent
   * where the view is. The view must not be collapsable, and its images must have loaded.
   */
  capture: (view: RefObject<unknown>, pixels: { width: number; height: number }) => Promise<string>;
  saveToPhotos: (uri: string) => Promise<'saved' | 'denied'>;
  /** Plays silently, over and over, and covers its parent. */
  VideoLoop: ComponentType<{ uri: string }>;
}
