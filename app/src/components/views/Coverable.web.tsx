import type { PropsWithChildren, ReactNode } from 'react';

type Props = PropsWithChildren<{ isCovered: boolean }>;

export function Coverable({ isCovered, children }: Props): ReactNode {
  return (
    <div inert={isCovered} aria-hidden={isCovered} className="flex min-h-0 flex-1 flex-col">
      {children}
    </div>
  );
}
