import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BehindSheets } from '@/components/sheets/BehindSheets';
import { TicketViewer } from '@/components/tickets/TicketViewer';
import { ErrorBoundary } from '@/components/views/ErrorBoundary';
import { ToastHost } from '@/components/views/ToastHost';
import { fontFiles } from '@/lib/fonts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesProvider } from '@/providers/ServicesProvider';

export function App(): ReactNode {
  const [hasFonts, fontError] = useFonts(fontFiles);
  // The system's fonts are better than no app.
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ErrorBoundary>
          <ServicesProvider>
            <BottomSheetModalProvider>
              <BehindSheets>
                <RootNavigator />
              </BehindSheets>
            </BottomSheetModalProvider>
            <TicketViewer />
            <ToastHost />
          </ServicesProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
