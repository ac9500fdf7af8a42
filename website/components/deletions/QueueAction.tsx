import {
  EARLY_ERASURE_REASONS,
  type EarlyErasureReason,
  type QueuedDeletion,
} from '@lamppost/core';
import { Eraser, RotateCw } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { useProcessNow, useRetry } from '../../src/deletions/queries';
import { Button } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { Dialog } from '../ui/Dialog';

const REASONS = Object.entries(EARLY_ERASURE_REASONS).map(([value, label]) => ({
  value: value as EarlyErasureReason,
  label,
}));

function ProcessNow({ id, reference }: QueuedDeletion): ReactNode {
  const processing = useProcessNow(id);
  const question = useRef<HTMLDialogElement>(null);
  const [reason, setReason] = useState<EarlyErasureReason | null>(null);
  return (
    <>
      <Button
        size="small"
        variant="outline"
        icon={Eraser}
        busy={processing.isPending}
        onClick={() => question.current?.showModal()}
      >
        Process now
      </Button>
      <Dialog
        ref={question}
        title={`Erase ${reference} now?`}
        message="The runner can then neither keep the account nor download its data. Your reason is logged."
        fields={<Choices label="Reason" choices={REASONS} value={reason} onChange={setReason} />}
      >
        <Button
          type="submit"
          variant="danger"
          disabled={!reason}
          onClick={() => reason && processing.mutate(reason)}
        >
          Erase now
        </Button>
      </Dialog>
    </>
  );
}

function Retry({ id }: QueuedDeletion): ReactNode {
  const retry = useRetry(id);
  return (
    <Button size="small" icon={RotateCw} busy={retry.isPending} onClick={() => retry.mutate()}>
      Retry
    </Button>
  );
}

export function QueueAction({ item }: { item: QueuedDeletion }): ReactNode {
  const isStuck = item.state === 'failed' || item.overdue;
  return (
    <div className="grid w-38">
      {item.state === 'waiting' ? <ProcessNow {...item} /> : isStuck && <Retry {...item} />}
    </div>
  );
}
