import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export function IconTile({
  icon: Icon,
  size = 44,
}: {
  icon: LucideIcon;
  size?: number;
}): ReactNode {
  return (
    <span
      style={{ width: size, height: size }}
      className="grid shrink-0 place-items-center rounded-[30%] bg-glow text-accent"
    >
      <Icon size={size * 0.46} />
    </span>
  );
}
