import { formatWait, RENAME_RULE, type StationDetail } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { goBack, Screen } from '@/components/ui/Screen';
import { useNow } from '@/src/hooks/useNow';
import { useRenameForm } from '@/src/stations/useRenameForm';
import { StationNameField } from './StationNameField';

export function RenameForm({ station }: { station: StationDetail }): ReactNode {
  const form = useRenameForm(station, goBack);
  const now = useNow();
  const { renameUntil } = station;
  return (
    <Screen
      title="Rename station"
      footer={
        <Button
          label="Save name"
          busy={form.isSaving}
          disabled={renameUntil === null}
          onPress={form.save}
        />
      }
    >
      <StationNameField
        form={form}
        hint={
          renameUntil === null
            ? RENAME_RULE
            : `The name becomes final in ${formatWait(renameUntil - now)}.`
        }
      />
    </Screen>
  );
}
