import type { ReactNode } from 'react';

export function ContactsSection(): ReactNode {
  return null;
}
