'use client';

import type { LoggedAction } from '@lamppost/core';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useActionLog } from '../../src/reports/queries';
import { wordsFor } from '../../src/reports/words';
import { Moment } from '../ui/Moment';
import { Notice } from '../ui/Notice';
import { Paged } from '../ui/Paged';
import { Table } from '../ui/Table';
import { Typed } from '../ui/Typed';
import { ConsolePage } from './ConsolePage';

const DONE_TO_DELETION = { retry: 'Retried a deletion', processNow: 'Processed a deletion early' };

function ActionRow({ entry }: { entry: LoggedAction }): ReactNode {
  return (
    <tr>
      <td className="text-muted">
        <Moment at={entry.createdAt} />
      </td>
      <td className="whitespace-nowrap">{entry.moderatorEmail ?? 'A former moderator'}</td>
      <td className="font-bold whitespace-nowrap">
        {entry.targetType === 'deletion'
          ? DONE_TO_DELETION[entry.action]
          : wordsFor(entry.action, entry.targetType).done}
      </td>
      <td className="w-full min-w-64">
        {entry.targetText === null ? (
          <span className="text-muted">Deleted since</span>
        ) : (
          <Typed>{entry.targetText}</Typed>
        )}
      </td>
    </tr>
  );
}

export function ActionLog(): ReactNode {
  return (
    <ConsolePage title="Action log" summary="Everything that a moderator did, newest first.">
      <Paged
        pages={useActionLog()}
        empty={
          <Notice
            icon={ScrollText}
            title="Nothing yet"
            message="Decide on a report, and it shows up here."
          />
        }
      >
        {(entries) => (
          <Table label="Actions" columns={['When', 'Moderator', 'Action', 'About']}>
            {entries.map((entry) => (
              <ActionRow key={entry.id} entry={entry} />
            ))}
          </Table>
        )}
      </Paged>
    </ConsolePage>
  );
}
