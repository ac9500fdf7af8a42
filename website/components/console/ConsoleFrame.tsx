import { Flag, LogOut, ScrollText, ShieldOff, UserRoundX } from 'lucide-react';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';
import { useAccount, useSignOut } from '../../src/console/session';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ToastHost } from '../ui/ToastHost';
import { Wordmark } from '../ui/Wordmark';

const SECTIONS = [
  { href: '/console/', label: 'Reports', icon: Flag },
  { href: '/console/deletions/', label: 'Deletions', icon: UserRoundX },
  { href: '/console/log/', label: 'Action log', icon: ScrollText },
];

function Navigation(): ReactNode {
  const pathname = usePathname();
  return (
    <nav aria-label="Console" className="flex grow flex-wrap gap-1 max-md:order-last max-md:w-full">
      {SECTIONS.map(({ href, label, icon: Icon }) => (
        <Link
          key={href}
          href={href}
          aria-current={pathname === href ? 'page' : undefined}
          className="flex min-h-11 items-center gap-2 rounded-control px-4 text-sm font-bold text-muted hover:bg-raised aria-[current]:bg-glow aria-[current]:text-accent max-sm:px-3"
        >
          <Icon size={18} className="max-sm:hidden" />
          {label}
        </Link>
      ))}
    </nav>
  );
}

export function ConsoleFrame({ children }: { children: ReactNode }): ReactNode {
  const { data: account } = useAccount();
  const signOut = useSignOut();
  return (
    <>
      <header className="border-b bg-surface">
        <div className="mx-auto flex max-w-6xl flex-wrap items-center justify-between gap-y-2 px-5 py-3 md:gap-x-8">
          <Wordmark href="/console/" />
          <Navigation />
          <div className="flex items-center gap-3">
            <span className="max-w-64 truncate text-sm text-muted max-lg:hidden">
              {account?.email}
            </span>
            <Button
              variant="outline"
              size="small"
              icon={LogOut}
              busy={signOut.isPending}
              onClick={() => signOut.mutate()}
            >
              Sign out
            </Button>
          </div>
        </div>
      </header>
      <main className="mx-auto max-w-6xl px-5 pt-8 pb-24">
        {account?.isModerator === false ? (
          <Notice
            icon={ShieldOff}
            title="You’re no longer a moderator"
            message="Ask whoever runs this server if that is a mistake."
          />
        ) : (
          children
        )}
      </main>
      <ToastHost />
    </>
  );
}
