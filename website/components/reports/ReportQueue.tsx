'use client';

import { CASE_STATES, countOf, type CaseState } from '@lamppost/core';
import { Archive, EyeOff, ShieldCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useCases } from '../../src/reports/queries';
import { ConsolePage } from '../console/ConsolePage';
import { Notice } from '../ui/Notice';
import { Paged } from '../ui/Paged';
import { Segmented } from '../ui/Segmented';
import { CaseCard } from './CaseCard';

const TABS = {
  open: {
    label: 'Open',
    summary: 'waiting, oldest first',
    empty: {
      icon: ShieldCheck,
      title: 'All clear',
      message: 'When a runner reports something, it shows up here.',
    },
  },
  hidden: {
    label: 'Hidden',
    summary: 'hidden or suspended, newest first',
    empty: {
      icon: EyeOff,
      title: 'Nothing is hidden',
      message: 'What you hide stays here, so that you can restore it.',
    },
  },
  kept: {
    label: 'Kept',
    summary: 'dismissed or restored, newest first',
    empty: {
      icon: Archive,
      title: 'Nothing yet',
      message: 'What you dismiss or restore stays here until it is reported again.',
    },
  },
};

const CHOICES = CASE_STATES.map((value) => ({ value, label: TABS[value].label }));

export function ReportQueue(): ReactNode {
  const [state, setState] = useState<CaseState>('open');
  const cases = useCases(state);
  const total = cases.data?.pages[0]?.total;

  return (
    <ConsolePage
      title="Reports"
      summary={total ? `${countOf(total, 'case')} ${TABS[state].summary}.` : ''}
      controls={<Segmented label="Cases" choices={CHOICES} value={state} onChange={setState} />}
    >
      <Paged pages={cases} empty={<Notice {...TABS[state].empty} />}>
        {(items) => items.map((item) => <CaseCard key={item.id} item={item} />)}
      </Paged>
    </ConsolePage>
  );
}
