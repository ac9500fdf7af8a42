import type { TargetType } from '@lamppost/core';
import { CircleUser, MapPin, MessageCircle, Route } from 'lucide-react';
import type { ReactNode } from 'react';

const ICONS = { station: MapPin, run: Route, comment: MessageCircle, runner: CircleUser };

interface TargetPanelProps {
  type: TargetType;
  title: ReactNode;
  byline: ReactNode;
  /** A map or a photo. */
  picture?: ReactNode;
  children: ReactNode;
}

export function TargetPanel({
  type,
  title,
  byline,
  picture,
  children,
}: TargetPanelProps): ReactNode {
  const Icon = ICONS[type];
  return (
    <section className="flex flex-wrap content-start items-start gap-5 p-5">
      <div className="grid grow basis-64 gap-4">
        <div className="grid justify-items-start">
          <p className="mb-2 flex items-center gap-1.5 rounded-full bg-glow px-3 py-1 text-sm font-bold text-accent capitalize">
            <Icon size={15} />
            {type}
          </p>
          <h2 className="text-xl font-black tracking-tight">{title}</h2>
          <p className="text-sm text-muted">{byline}</p>
        </div>
        {children}
      </div>
      {picture}
    </section>
  );
}
