import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** For code with no screen above it. The content of a sheet is drawn outside the navigator. */
export const navigatorRef = createNavigationContainerRef<StackRoutes>();

export function isInStack(name: keyof StackRoutes): boolean {
  return navigatorRef.getRootState()?.routes.some((route) => route.name === name) ?? false;
}

/** Resolves when a screen has gone, however it was left. */
export function whenClosed(name: keyof StackRoutes): Promise<void> {
  return new Promise((resolve) => {
    const stopListening = navigatorRef.addListener('state', () => {
      if (isInStack(name)) return;
      stopListening();
      resolve();
    });
  });
}
