import { DELETION_GRACE_DAYS } from '@lamppost/core';
import type { Metadata } from 'next';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { OperatorAddress } from '../../../components/site/OperatorAddress';
import { PrivacyCard } from '../../../components/site/PrivacyCard';
import { PRIVACY_TOPICS } from '../../../src/privacyTopics';

export const metadata: Metadata = { title: 'Privacy' };

export default function PrivacyPage(): ReactNode {
  return (
    <article className="mx-auto grid max-w-3xl gap-4 pt-6">
      <h1 className="heading text-4xl sm:text-5xl">Privacy</h1>
      <p className="mb-4 text-lg text-muted">
        Lamppost shows no ads, has no analytics and sells nothing about you. This is what it stores,
        who sees it and for how long. With any question about your data, write to{' '}
        <OperatorAddress />.
      </p>

      {PRIVACY_TOPICS.map((topic) => (
        <PrivacyCard key={topic.title} {...topic} />
      ))}

      <h2 className="heading mt-6 text-2xl">Taking your data, and leaving</h2>
      <p>
        In the app’s Settings you can download all your data, with a GPX file for each run, and
        delete your account, either now or in {DELETION_GRACE_DAYS} days. You can also{' '}
        <Link href="/delete-account/" prefetch={false} className="text-link">
          delete it without the app
        </Link>
        . You vanish for other runners at once, and the phone that asks clears itself. Until the
        date, moderators see your name on the request, and you can sign in and keep your account.
      </p>
      <p>
        Then we erase all of the above, count the leaderboards again without you, and forget your
        address after one last e-mail. Within 30 days of your request it is gone from our backups
        too. Your other phones clear themselves when you open Lamppost on them, if you were signed
        in there within the last 180 days.
      </p>
      <p>
        What stays names nobody: the stations that you founded, the reports that you made without
        their words, a receipt with dates and counts, and keyed hashes that let your other phones
        wipe themselves and keep a restored backup from bringing you back.
      </p>
    </article>
  );
}
