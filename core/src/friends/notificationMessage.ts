import type { Runner } from '../api/common';
import type { PushMessage } from '../api/events';
import type { NotificationKind } from '../api/notifications';
import { inSentence } from '../text';

export interface NotificationSubject {
  kind: NotificationKind;
  actor: Runner | null;
  runId: string | null;
}

/** Follows the name of the runner who did it, where there is one. */
export const NOTIFICATION_WORDING: Record<NotificationKind, string> = {
  follow: 'started following you',
  request: 'asked to follow you',
  approval: 'approved your request',
  cheer: 'cheered your run',
  comment: 'commented on your run',
  identifierTaken:
    'Another account verified a number or e-mail address that you had added, so it no longer finds you.',
  numberExpiring: 'Confirm your phone number again, so that friends can still find you by it.',
};

/** What a notification says and opens, in the inbox and as a push. */
export function notificationMessage({ kind, actor, runId }: NotificationSubject): PushMessage {
  if (!actor) return { text: NOTIFICATION_WORDING[kind], path: '/settings/discovery' };
  const text = `${inSentence(actor.displayName)} ${NOTIFICATION_WORDING[kind]}`;
  if (runId === null) return { text, path: `/runners/${actor.id}` };
  return { text, path: `/runs/${runId}${kind === 'comment' ? '?show=comments' : ''}` };
}
