import { ApiError } from '../api/errors';
import { formatDuration } from '../format';

/** Every card, photo or video, is this many pixels. What does not fit is cut off evenly. */
export const CARD_PX = { width: 1080, height: 1350 } as const;

export const CARD_FORMATS = {
  photo: { extension: 'png', mimeType: 'image/png' },
  video: { extension: 'mp4', mimeType: 'video/mp4' },
} as const;
export type CardKind = keyof typeof CARD_FORMATS;

export const CARDS_KEPT_PER_RUN = 6;
export const MAX_VIDEO_S = 30;
export const MAX_VIDEO_BYTES = 200_000_000;

/** A camera that is told to stop at the limit runs a few frames over. */
export const MAX_VIDEO_WITH_SLACK_S = MAX_VIDEO_S + 1;

export function checkVideoLength(durationS: number): void {
  if (durationS < MAX_VIDEO_WITH_SLACK_S) return;
  throw new ApiError(
    'invalid',
    `This video is ${formatDuration(durationS)} long. Trim it to ${MAX_VIDEO_S} seconds or less.`,
  );
}
