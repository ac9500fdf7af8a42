import { EARLY_ERASURE_REASONS, type QueuedDeletion } from '@lamppost/core';
import { UserRoundCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useDeletionQueue } from '../../src/deletions/queries';
import { Moment } from '../ui/Moment';
import { Notice } from '../ui/Notice';
import { Paged } from '../ui/Paged';
import { Table } from '../ui/Table';
import { Typed } from '../ui/Typed';
import { QueueAction } from './QueueAction';

const STATES = {
  waiting: { label: 'Waiting', look: 'bg-raised' },
  erasing: { label: 'Erasing', look: 'bg-glow text-accent' },
  failed: { label: 'Failed', look: 'bg-danger text-on-danger' },
};

function Progress({ fraction }: { fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <div className="flex items-center gap-3 whitespace-nowrap tabular-nums">
      <div
        role="progressbar"
        aria-label="Erased so far"
        aria-valuenow={percent}
        className="w-28 overflow-hidden rounded-full bg-raised"
      >
        <div style={{ width: `${percent}%` }} className="h-2 rounded-full bg-lamp" />
      </div>
      {percent}%
    </div>
  );
}

function QueueRow({ item }: { item: QueuedDeletion }): ReactNode {
  const { label, look } = STATES[item.state];
  return (
    <tr>
      <td className="min-w-52">
        <div className="font-bold">
          {item.displayName === null ? (
            <span className="text-muted">No name</span>
          ) : (
            <Typed>{item.displayName}</Typed>
          )}
        </div>
        <div className="text-muted tabular-nums">{item.reference}</div>
      </td>
      <td className="whitespace-nowrap">
        <span className={`rounded-full px-3 py-1 font-bold ${look}`}>{label}</span>
      </td>
      <td className="w-full min-w-56 space-y-1">
        {item.state === 'waiting' ? (
          <p className="text-muted">Hidden, not yet erased</p>
        ) : (
          <Progress fraction={item.progress} />
        )}
        {item.lastError && <p className="text-danger">{item.lastError}</p>}
        {item.reason && <p className="text-muted">{EARLY_ERASURE_REASONS[item.reason]}</p>}
      </td>
      <td className="whitespace-nowrap">
        <Moment at={item.dueAt} />
        {item.overdue && <b className="ml-2 font-bold text-danger">Overdue</b>}
        <div className="text-muted">
          Asked <Moment at={item.requestedAt} dayOnly />
        </div>
      </td>
      <td>
        <QueueAction item={item} />
      </td>
    </tr>
  );
}

export function DeletionQueue(): ReactNode {
  return (
    <Paged
      pages={useDeletionQueue()}
      empty={
        <Notice
          icon={UserRoundCheck}
          title="Nobody is leaving"
          message="When a runner asks to delete their account, it shows up here."
        />
      }
    >
      {(items) => (
        <Table label="Deletion queue" columns={['Runner', 'State', 'Progress', 'Due', 'Action']}>
          {items.map((item) => (
            <QueueRow key={item.id} item={item} />
          ))}
        </Table>
      )}
    </Paged>
  );
}
