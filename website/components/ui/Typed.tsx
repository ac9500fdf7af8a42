import type { ReactNode } from 'react';

/**
 * What a runner typed. In a box of its own, neither its direction marks nor its stacked accents
 * reach the words around it.
 */
export function Typed({ children }: { children: string }): ReactNode {
  return (
    <bdi className="inline-block max-w-full overflow-clip whitespace-pre-wrap">{children}</bdi>
  );
}
