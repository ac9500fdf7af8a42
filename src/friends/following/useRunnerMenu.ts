import { inSentence, type RunnerProfile } from '@lamppost/core';
import { router } from 'expo-router';
import { choose } from '@/src/store/dialogStore';
import { showToast } from '@/src/store/toastStore';
import { useRelationshipAction } from './useRelationshipAction';
import { useShareProfile } from './useShareProfile';

export function useRunnerMenu(profile: RunnerProfile, onBlocked: () => void): () => Promise<void> {
  const act = useRelationshipAction(profile);
  const share = useShareProfile(profile);
  const { id, displayName, muted, incoming } = profile;

  async function block(): Promise<void> {
    if (!(await act('block'))) return;
    showToast(`${inSentence(displayName)} is blocked. You can undo that in Settings.`);
    onBlocked();
  }

  const entries: Record<string, () => unknown> = {
    'Share profile': share,
    ...(muted ? { Unmute: () => act('unmute') } : { Mute: () => act('mute') }),
    ...(incoming === 'following' && { 'Remove follower': () => act('removeFollower') }),
    Report: () => router.push(`/report?type=runner&id=${id}`),
    Block: block,
  };

  return async () => {
    const choices = Object.keys(entries).map((label) => ({ value: label, label }));
    const choice = await choose({ title: displayName, choices });
    if (choice !== null) entries[choice]?.();
  };
}
