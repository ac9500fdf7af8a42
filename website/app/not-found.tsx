import type { ReactNode } from 'react';
import { LinkButton } from '../components/ui/Button';
import { Doorway } from '../components/ui/Doorway';

export default function NotFoundPage(): ReactNode {
  return (
    <main className="flex min-h-dvh px-5">
      <Doorway title="Wrong turn" message="This link doesn’t lead anywhere on Lamppost.">
        <LinkButton href="/">Go to the home page</LinkButton>
      </Doorway>
    </main>
  );
}
