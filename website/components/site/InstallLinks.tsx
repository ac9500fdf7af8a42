'use client';

import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAbout } from '../../src/useAbout';
import { LinkButton } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { OperatorAddress } from './OperatorAddress';

export function InstallLinks({ variant }: { variant: 'primary' | 'outline' }): ReactNode {
  const { data: about, error } = useAbout();
  const stores = [
    { phone: 'iPhone', url: about?.installUrls.ios },
    { phone: 'Android', url: about?.installUrls.android },
  ].flatMap(({ phone, url }) => (url ? { phone, url } : []));

  return (
    <div className="flex min-h-13 flex-wrap gap-3 *:grow">
      <ErrorText error={error} />
      {stores.map(({ phone, url }) => (
        <LinkButton key={phone} href={url} variant={variant} icon={Download}>
          Get it for {phone}
        </LinkButton>
      ))}
      {about && stores.length === 0 && (
        <p className="text-muted">
          To get the app, write to <OperatorAddress />.
        </p>
      )}
    </div>
  );
}
