import type { ReactNode } from 'react';

export function PrivacyZoneSettings(): ReactNode {
  return null;
}
