import type { TargetType } from '@lamppost/core';

export const OTHER_REASON = 'Something else';

/** Sent as they stand, so each must make sense to a moderator. */
export const COMMON_REASONS: Record<TargetType, string[]> = {
  station: ['Offensive or misleading name', 'At someone’s home', 'An unsafe place to run'],
  run: ['Not done on foot', 'Offensive title or route', 'Spam or advertising'],
  comment: ['Harassment or hate', 'Shares private information', 'Spam or advertising'],
  runner: [
    'Harassment or hate',
    'Offensive name or photo',
    'Pretends to be someone else',
    'Spam or advertising',
  ],
};
