import { EyeOff, MapPin, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { InstallLinks } from '../../components/site/InstallLinks';
import { IconTile } from '../../components/ui/IconTile';
import { LampMark } from '../../components/ui/LampMark';

const POINTS = [
  {
    icon: MapPin,
    title: 'Start at a station',
    text: 'Set off near one, and your distance goes on its leaderboard. Every Monday is a fresh start.',
  },
  {
    icon: Users,
    title: 'Find your crew',
    text: 'See who runs from your corner, find friends from your contacts, and cheer them on.',
  },
  {
    icon: EyeOff,
    title: 'Share what you choose',
    text: 'You decide who sees each run, and others get your route without its start and end.',
  },
];

export default function HomePage(): ReactNode {
  return (
    <div className="my-auto grid gap-10 md:gap-16">
      <div className="flex items-center justify-between gap-10 pt-6">
        <div className="grid max-w-xl gap-5">
          <h1 className="heading text-4xl sm:text-6xl">Your neighborhood runs here.</h1>
          <p className="text-lg text-muted">
            Lamppost records your runs and puts them on a weekly leaderboard at the end of your
            street. Every station is a lamp on the map, and it glows with this week’s runners.
          </p>
          <InstallLinks variant="primary" />
        </div>
        <LampMark className="mr-12 h-80 max-md:hidden" />
      </div>
      <ul className="grid gap-4 md:grid-cols-3">
        {POINTS.map(({ icon, title, text }) => (
          <li key={title} className="card grid content-start gap-2 p-5">
            <IconTile icon={icon} />
            <h2 className="heading mt-2 text-xl">{title}</h2>
            <p className="text-muted">{text}</p>
          </li>
        ))}
      </ul>
    </div>
  );
}
