import type { ReactNode } from 'react';
import type { PrivacyTopic } from '../../src/privacyTopics';
import { IconTile } from '../ui/IconTile';

export function PrivacyCard({ icon, title, stored, seenBy, keptFor }: PrivacyTopic): ReactNode {
  const answers = { 'What we store': stored, 'Who sees it': seenBy, 'For how long': keptFor };
  return (
    <section className="card grid gap-4 p-5">
      <h2 className="heading flex items-center gap-3 text-xl">
        <IconTile icon={icon} />
        {title}
      </h2>
      <dl className="grid gap-4">
        {Object.entries(answers).map(([question, answer]) => (
          <div key={question} className="grid items-baseline gap-1 sm:grid-cols-[9rem_1fr]">
            <dt className="caps">{question}</dt>
            <dd>{answer}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
