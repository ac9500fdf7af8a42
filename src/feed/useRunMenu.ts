import { inSentence, type RunView } from '@lamppost/core';
import { router } from 'expo-router';
import { useRelationshipAction } from '@/src/friends/following/useRelationshipAction';
import { useAccount } from '@/src/store/accountStore';
import { askFirst, choose } from '@/src/store/dialogStore';
import { showFailure, showToast } from '@/src/store/toastStore';
import { useRunRemoval } from './useRun';

const OWNER_CHOICES = [
  { value: 'card', label: 'Make a run card' },
  { value: 'edit', label: 'Edit run' },
  { value: 'remove', label: 'Delete run' },
] as const;

const VIEWER_CHOICES = [
  { value: 'mute', label: 'Mute runner' },
  { value: 'report', label: 'Report run' },
] as const;

export function useRunMenu(run: RunView, onDeleted?: () => void): () => Promise<void> {
  const isOwn = useAccount().id === run.runner.id;
  const removeRun = useRunRemoval();
  const act = useRelationshipAction(run.runner);

  function mute(): void {
    showToast(`${inSentence(run.runner.displayName)}’s runs won’t show in your feed.`, {
      label: 'Undo',
      onPress: () => void act('unmute'),
    });
    void act('mute');
  }

  async function remove(): Promise<void> {
    const atStation = run.station
      ? `, and so does what it added at ${inSentence(run.station.name)}`
      : '';
    const isSure = await askFirst({
      title: 'Delete this run?',
      message: `Its cheers, comments and cards go with it${atStation}. This cannot be undone.`,
      label: 'Delete for good',
    });
    if (!isSure) return;
    await removeRun(run.id);
    showToast('Run deleted');
    onDeleted?.();
  }

  const actions = {
    card: () => router.push(`/runs/${run.id}/card`),
    edit: () => router.push(`/runs/${run.id}/edit`),
    remove: () => void remove().catch(showFailure),
    mute,
    report: () => router.push(`/report?type=run&id=${run.id}`),
  };

  return async () => {
    const choices = [...(isOwn ? OWNER_CHOICES : VIEWER_CHOICES)];
    const choice = await choose({ title: run.title, choices });
    if (choice) actions[choice]();
  };
}
