import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconTile } from './IconTile';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The way forward, as buttons. */
  children?: ReactNode;
}

/** What stands in the place of content that is empty or out of reach. */
export function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  return (
    <div className="mx-auto grid max-w-sm justify-items-center gap-3 py-16 text-center">
      <IconTile icon={icon} size={60} />
      <h2 className="heading mt-1 text-xl">{title}</h2>
      <p className="text-balance text-muted">{message}</p>
      {children}
    </div>
  );
}
