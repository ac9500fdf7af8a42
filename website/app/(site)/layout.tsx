import Link from 'next/link';
import type { ReactNode } from 'react';
import { Wordmark } from '../../components/ui/Wordmark';

const FOOTER_LINKS = [
  { href: '/privacy/', label: 'Privacy' },
  { href: '/delete-account/', label: 'Delete your account' },
  { href: '/console/', label: 'Moderators' },
];

export default function SiteLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="mx-auto flex min-h-dvh max-w-5xl flex-col px-5">
      <header className="py-4">
        <Wordmark href="/" />
      </header>
      <main className="flex grow flex-col pb-10">{children}</main>
      <footer className="flex flex-wrap gap-x-6 border-t py-3 text-sm font-bold text-muted">
        {FOOTER_LINKS.map(({ href, label }) => (
          <Link key={href} href={href} prefetch={false} className="py-3 hover:text-text">
            {label}
          </Link>
        ))}
      </footer>
    </div>
  );
}
