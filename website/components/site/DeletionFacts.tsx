import { Download, Eraser, MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconTile } from '../ui/IconTile';

const FACTS = [
  {
    icon: Eraser,
    title: 'What is erased',
    text: 'Your profile, runs, routes, run cards, comments, cheers, follows, contact data and leaderboard places. Within 30 days they are gone from our backups too.',
  },
  {
    icon: MapPin,
    title: 'What stays',
    text: 'Stations that you founded, by “former runner”, and reports that you made, without your name or words.',
  },
  {
    icon: Download,
    title: 'Want your runs?',
    text: 'In the app, “Download my data” gives you a GPX file for each. It works until the day of the erasure.',
  },
];

export function DeletionFacts(): ReactNode {
  return FACTS.map(({ icon, title, text }) => (
    <section key={title} className="flex gap-4">
      <IconTile icon={icon} />
      <div>
        <h2 className="font-bold">{title}</h2>
        <p className="text-muted">{text}</p>
      </div>
    </section>
  ));
}
