'use client';

import { useState, type ReactNode } from 'react';
import { ConsolePage } from '../console/ConsolePage';
import { Segmented } from '../ui/Segmented';
import { DeletionQueue } from './DeletionQueue';
import { Receipts } from './Receipts';

const QUEUE = {
  label: 'Queue',
  summary: 'Each is erased by itself when it is due. Overdue and failed ones come first.',
  List: DeletionQueue,
};

const RECEIPTS = {
  label: 'Receipts',
  summary: 'Finished deletions, newest first. They identify nobody.',
  List: Receipts,
};

const CHOICES = [QUEUE, RECEIPTS].map((value) => ({ value, label: value.label }));

export function Deletions(): ReactNode {
  const [tab, setTab] = useState(QUEUE);
  return (
    <ConsolePage
      title="Deletions"
      summary={tab.summary}
      controls={<Segmented label="Deletions" choices={CHOICES} value={tab} onChange={setTab} />}
    >
      <tab.List />
    </ConsolePage>
  );
}
