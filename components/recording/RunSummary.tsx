import type { ReactNode } from 'react';
import { RunAnalysis } from '@/components/runs/RunAnalysis';
import { VisibilityChoice } from '@/components/runs/VisibilityChoice';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Loaded } from '@/components/ui/QueryStates';
import { goBack, Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useHomePath } from '@/src/account/useHomePath';
import { useServices } from '@/src/hooks/useServices';
import { useDiscard } from '@/src/runs/useDiscard';
import { useRunAnalysis, useSaveForm } from '@/src/runs/useRunSummary';
import type { OpenRun } from '@/src/services/runs/recording';
import { RunVerdict } from './RunVerdict';

interface RunSummaryProps {
  run: OpenRun;
  /** Called just before the run is saved or discarded. */
  onDecide: (isKept: boolean) => void;
}

export function RunSummary({ run, onDecide }: RunSummaryProps): ReactNode {
  const { recorder } = useServices();
  const hasMap = useHomePath() === '/';
  const query = useRunAnalysis(run);
  const form = useSaveForm(run);
  const discard = useDiscard(() => {
    onDecide(false);
    return recorder.discard();
  });

  function save(): void {
    onDecide(true);
    form.save();
  }

  return (
    <Screen
      title="Your run"
      onBack={hasMap ? goBack : null}
      actions={
        <Button
          label="Discard"
          variant="outline"
          size="small"
          disabled={form.isSaving}
          onPress={discard.mutate}
        />
      }
      footer={
        <>
          <ErrorText error={form.error} />
          <Button label="Save run" busy={form.isSaving} onPress={save} />
        </>
      }
    >
      <Loaded query={query}>
        {(analysis) => (
          <>
            <RunVerdict run={run} analysis={analysis} />
            <RunAnalysis run={analysis} route={analysis.route}>
              <TextField
                label="Title"
                value={form.title}
                onChangeText={form.setTitle}
                error={form.titleError}
                returnKeyType="done"
                selectTextOnFocus
              />
              <VisibilityChoice value={form.visibility} onChange={form.setVisibility} />
            </RunAnalysis>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
