'use client';

import type { ReactNode } from 'react';
import { useAbout } from '../../src/useAbout';

export function OperatorAddress(): ReactNode {
  const { data: about, isError } = useAbout();
  if (!about) return isError ? 'us (reload this page for the address)' : 'us';
  return (
    <a href={`mailto:${about.operatorEmail}`} className="text-link">
      {about.operatorEmail}
    </a>
  );
}
