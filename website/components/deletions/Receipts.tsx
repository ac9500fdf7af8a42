import {
  countOf,
  EARLY_ERASURE_REASONS,
  type DeletionReceipt,
  type Footprint,
} from '@lamppost/core';
import { ReceiptText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useReceipts } from '../../src/deletions/queries';
import { Moment } from '../ui/Moment';
import { Notice } from '../ui/Notice';
import { Paged } from '../ui/Paged';
import { Table } from '../ui/Table';

const listOf = (counts: Record<string, number>): string =>
  Object.entries(counts)
    .flatMap(([thing, count]) => (count > 0 ? countOf(count, thing) : []))
    .join(', ');

const erased = ({ goes }: Footprint): string =>
  listOf({
    run: goes.runs,
    'leaderboard place': goes.leaderboardEntries,
    'run card': goes.cards,
    comment: goes.commentsWritten + goes.commentsReceived,
    cheer: goes.cheersGiven + goes.cheersReceived,
    follow: goes.followers + goes.following,
  }) || 'An empty account';

const kept = ({ stays }: Footprint): string =>
  listOf({ station: stays.stations, report: stays.reports }) || 'Nothing';

function ReceiptRow({ receipt }: { receipt: DeletionReceipt }): ReactNode {
  return (
    <tr>
      <td className="font-bold whitespace-nowrap tabular-nums">{receipt.reference}</td>
      <td className="text-muted">
        <Moment at={receipt.requestedAt} dayOnly />
      </td>
      <td>
        <Moment at={receipt.erasedAt} />
        {receipt.reason && (
          <p className="whitespace-nowrap text-muted">{EARLY_ERASURE_REASONS[receipt.reason]}</p>
        )}
      </td>
      <td className="w-full min-w-64">{erased(receipt.counts)}</td>
      <td className="whitespace-nowrap">{kept(receipt.counts)}</td>
    </tr>
  );
}

export function Receipts(): ReactNode {
  return (
    <Paged
      pages={useReceipts()}
      empty={
        <Notice
          icon={ReceiptText}
          title="No receipts yet"
          message="Each finished deletion leaves one, with its dates and counts."
        />
      }
    >
      {(receipts) => (
        <Table
          label="Receipts"
          columns={['Reference', 'Asked', 'Finished', 'Erased', 'Kept, unnamed']}
        >
          {receipts.map((receipt) => (
            <ReceiptRow key={receipt.id} receipt={receipt} />
          ))}
        </Table>
      )}
    </Paged>
  );
}
