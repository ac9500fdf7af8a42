import {
  ApiError,
  inSentence,
  messageOf,
  type Person,
  type RelationshipAction,
  type Runner,
} from '@lamppost/core';
import { useServices } from '@/src/hooks/useServices';
import { useAccount } from '@/src/store/accountStore';
import { askFirst } from '@/src/store/dialogStore';
import { showFailure } from '@/src/store/toastStore';
import { changeRelationship } from './changeRelationship';

type Subject = Runner & Partial<Person>;

/** Only what a second tap would not undo is asked first. */
function questionBefore(
  action: RelationshipAction,
  runner: Subject,
): Parameters<typeof askFirst>[0] | null {
  const name = runner.displayName;
  if (action === 'block') {
    const message =
      'You’ll stop following each other, and neither of you will see the other anywhere in Lamppost. They won’t be told.';
    return { title: `Block ${inSentence(name)}?`, message, label: 'Block' };
  }
  if (action === 'unblock') {
    const message = 'They’ll be able to find you and see your public runs again.';
    return { title: `Unblock ${inSentence(name)}?`, message, label: 'Unblock', variant: 'primary' };
  }
  if (action === 'removeFollower') {
    const message =
      'They’ll stop seeing the runs that you share with followers. They won’t be told. To keep them from coming back, block them instead.';
    return { title: `Remove ${inSentence(name)}?`, message, label: 'Remove follower' };
  }
  if (action === 'unfollow' && runner.outgoing === 'following' && runner.approvesFollowers) {
    const message = 'To follow them again, you’ll need their approval.';
    return { title: `Unfollow ${inSentence(name)}?`, message, label: 'Unfollow' };
  }
  return null;
}

/** Resolves as soon as the action shows, or to false if the runner thought better of it. */
export function useRelationshipAction(
  runner: Subject,
): (action: RelationshipAction) => Promise<boolean> {
  const { api, queryClient } = useServices();
  const viewerId = useAccount().id;

  return async (action) => {
    const question = questionBefore(action, runner);
    if (question && !(await askFirst(question))) return false;
    changeRelationship(api, queryClient, { viewerId, runner, action }).catch((error: unknown) => {
      const verb = action === 'removeFollower' ? 'remove' : action;
      showFailure(
        new ApiError(
          'internal',
          `Couldn’t ${verb} ${inSentence(runner.displayName)}. ${messageOf(error)}`,
        ),
      );
    });
    return true;
  };
}
