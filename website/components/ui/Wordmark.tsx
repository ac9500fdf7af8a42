import Link from 'next/link';
import type { ReactNode } from 'react';
import { LampMark } from './LampMark';

export function Wordmark({ href }: { href: string }): ReactNode {
  return (
    <Link
      href={href}
      className="heading inline-flex min-h-11 items-center gap-2 text-xl wrap-normal"
    >
      <LampMark className="h-9" />
      Lamppost
    </Link>
  );
}
