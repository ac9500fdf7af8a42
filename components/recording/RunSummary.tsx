import type { Visibility } from '@lamppost/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RunAnalysis } from '@/components/runs/RunAnalysis';
import { VisibilityChoice } from '@/components/runs/VisibilityChoice';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Loaded } from '@/components/ui/QueryStates';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useHomePath } from '@/src/account/useHomePath';
import { useFieldScroll } from '@/src/hooks/useFieldScroll';
import { useServices } from '@/src/hooks/useServices';
import { useDiscard } from '@/src/runs/useDiscard';
import { useRunAnalysis, useSaveForm } from '@/src/runs/useRunSummary';
import type { OpenRun } from '@/src/services/runs/recording';
import { RunVerdict } from './RunVerdict';

// The last choice comes preselected, and may lie out of sight when Save is pressed.
const AUDIENCES: Record<Visibility, string> = {
  public: 'Every runner can see this run.',
  followers: 'Your followers can see this run.',
  private: 'Only you can see this run.',
};

export type RunDecision = 'discard' | 'save' | 'saveForCard';

interface RunSummaryProps {
  run: OpenRun;
  /** Called just before the run is saved or discarded. */
  onDecide: (decision: RunDecision) => void;
}

export function RunSummary({ run, onDecide }: RunSummaryProps): ReactNode {
  const { recorder } = useServices();
  const hasMap = useHomePath() === '/';
  const query = useRunAnalysis(run);
  const { scrollRef, place, showField } = useFieldScroll();
  const form = useSaveForm(run, showField);
  const discard = useDiscard(() => {
    onDecide('discard');
    return recorder.discard();
  });

  function save(decision: RunDecision): void {
    onDecide(decision);
    form.save();
  }

  return (
    <Screen
      title="Your run"
      scrollRef={scrollRef}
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
          <ErrorText error={form.errorOf()} />
          {form.visibility && (
            <Text variant="small" tone="muted" centered>
              {AUDIENCES[form.visibility]}
            </Text>
          )}
          <Button label="Save run" busy={form.isSaving} onPress={() => save('save')} />
          {hasMap && (
            <Button
              label="Save and make a card"
              variant="ghost"
              size="small"
              disabled={form.isSaving}
              onPress={() => save('saveForCard')}
            />
          )}
        </>
      }
    >
      <Loaded query={query}>
        {(analysis) => (
          <>
            <RunVerdict run={run} analysis={analysis} />
            <RunAnalysis run={analysis} route={analysis.route}>
              <View onLayout={place('title')}>
                <TextField
                  label="Title"
                  value={form.title}
                  onChangeText={form.setTitle}
                  error={form.errorOf('title')}
                  returnKeyType="done"
                  selectTextOnFocus
                />
              </View>
              <View onLayout={place('visibility')}>
                <VisibilityChoice
                  value={form.visibility}
                  onChange={form.setVisibility}
                  error={form.errorOf('visibility')}
                />
              </View>
            </RunAnalysis>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
