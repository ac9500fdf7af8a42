'use client';

import { DELETION_GRACE_DAYS, deletionApi, type DeletionTiming } from '@lamppost/core';
import { useState, type ReactNode } from 'react';
import { callPublic } from '../../src/api';
import { Choices, type Choice } from '../ui/Choices';
import { Doorway } from '../ui/Doorway';
import { MailCodeForm } from '../ui/MailCodeForm';
import { DeletionFacts } from './DeletionFacts';
import { OperatorAddress } from './OperatorAddress';

const TIMINGS: Choice<DeletionTiming>[] = [
  {
    value: 'later',
    label: `In ${DELETION_GRACE_DAYS} days`,
    detail: 'Hidden from now. To cancel, sign in to the app and tap “Keep my account”.',
  },
  { value: 'now', label: 'Now', detail: 'This cannot be undone.' },
];

// The page never learns whether the address has an account.
const OUTCOMES = {
  later: `If this address has an account, it is hidden now and will be erased in ${DELETION_GRACE_DAYS} days. Our e-mail gives the date, or tells you that there is none.`,
  now: 'If this address has an account, it is being erased now. Our e-mail confirms that, or tells you that there is none.',
};

export function DeleteAccount(): ReactNode {
  const [when, setWhen] = useState<DeletionTiming>('later');
  const [asked, setAsked] = useState<DeletionTiming | null>(null);

  async function spendCode(proof: { email: string; code: string }): Promise<void> {
    await callPublic(deletionApi.requestByMail, { body: { ...proof, when } });
    setAsked(when);
  }

  if (asked) {
    return (
      <div role="status" className="flex grow">
        <Doorway title="We have your request" message={OUTCOMES[asked]}>
          <p className="text-center text-sm text-muted">
            Questions? Write to <OperatorAddress />.
          </p>
        </Doorway>
      </div>
    );
  }
  return (
    <div className="grid items-start gap-8 pt-6 md:grid-cols-[1fr_26rem] md:gap-16 md:pt-14">
      <div className="grid gap-6">
        <h1 className="heading text-4xl sm:text-5xl">Delete your account</h1>
        <DeletionFacts />
      </div>
      <div className="card grid gap-5 p-5">
        <Choices label="When" choices={TIMINGS} value={when} onChange={setWhen} />
        <MailCodeForm
          sendCode={(email) => callPublic(deletionApi.mailPublicCode, { body: { email } })}
          spendCode={spendCode}
          action={when === 'now' ? 'Erase my account now' : 'Delete my account'}
          variant="danger"
        />
        <p className="text-sm text-muted">
          Use the address that you sign in with. If Apple hides yours, use the one that Apple made
          for Lamppost, or the app’s Settings.
        </p>
      </div>
    </div>
  );
}
