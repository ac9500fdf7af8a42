import { ApiError, type RunView } from '@lamppost/core';
import { useEffect, useState, type ReactNode } from 'react';
import { VisibilityChoice } from '@/components/runs/VisibilityChoice';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { goBack, Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useRunEdit } from '@/src/feed/useRun';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';

export function RunEditor({ run }: { run: RunView }): ReactNode {
  const [changes, setChanges] = useState<Partial<Pick<RunView, 'title' | 'visibility'>>>({});
  const { title, visibility } = { ...run, ...changes };
  const { mutate, error, isPending, isSuccess } = useRunEdit(run.id);
  const isAboutTitle = error instanceof ApiError && error.details.field === 'title';

  const isChanged = title !== run.title || visibility !== run.visibility;
  useLeaveGuard(isChanged && !isSuccess, 'Discard your changes?');
  // Leaves only after the render that lifts the guard.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  return (
    <Screen
      title="Edit run"
      footer={
        <>
          {!isAboutTitle && <ErrorText error={error} />}
          <Button label="Save" busy={isPending} onPress={() => mutate({ title, visibility })} />
        </>
      }
    >
      <TextField
        label="Title"
        value={title}
        onChangeText={(typed) => setChanges({ ...changes, title: typed })}
        error={isAboutTitle ? error : null}
        returnKeyType="done"
      />
      <VisibilityChoice
        value={visibility}
        onChange={(chosen) => setChanges({ ...changes, visibility: chosen })}
      />
    </Screen>
  );
}
