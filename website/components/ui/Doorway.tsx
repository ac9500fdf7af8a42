import type { ReactNode } from 'react';
import { LampMark } from './LampMark';

interface DoorwayProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** A narrow page with one thing to do, under the lamp. */
export function Doorway({ title, message, children }: DoorwayProps): ReactNode {
  return (
    <div className="m-auto grid w-full max-w-sm gap-6 py-6">
      <div className="grid justify-items-center gap-3 text-center">
        <LampMark className="h-28" />
        <h1 className="heading text-3xl">{title}</h1>
        <p className="text-balance text-muted">{message}</p>
      </div>
      {children}
    </div>
  );
}
