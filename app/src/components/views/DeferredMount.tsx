import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts its children in a concurrent render, which React splits into short tasks. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
