import '@/global.css';

import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { PictureView } from '@/components/export/PictureView';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { CollectionLinksDialog } from '@/components/sharing/CollectionLinksDialog';
import { StorageGate } from '@/components/storage/StorageGate';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { TouchBlocker } from '@/components/ui/TouchBlocker';
import { colours } from '@/constants/theme';
import { useAppSelector } from '@/hooks/storeHooks';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import { createAppStore } from '@/store/store';

import { createDeepLinkProps } from './navigation/deepLinks';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppFonts } from './useAppFonts';
import { useAppLifecycle } from './useAppLifecycle';

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colours.brand,
    background: colours.background,
    card: colours.card,
    text: colours.foreground,
    border: colours.divider,
    notification: colours.accent,
  },
};

const MAX_SPLASH_LOAD_MS = 1000;

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <services.capture.Host PictureView={PictureView} />
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="dark" />
              <services.notifications.Root>
                <AppContent />
              </services.notifications.Root>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

/** Keeps the splash screen up until the fonts and the stored data load. A slow load shows progress. */
function AppContent(): ReactElement | null {
  const hasFontLoadFinished = useAppFonts();
  const isLoadingData = useAppSelector((state) => state.persistence.loadStatus === 'loading');
  const [deepLinkProps] = useState(createDeepLinkProps);
  useAppLifecycle();

  useEffect(() => {
    if (!hasFontLoadFinished) return undefined;
    const timer = setTimeout(() => SplashScreen.hide(), isLoadingData ? MAX_SPLASH_LOAD_MS : 0);
    return (): void => clearTimeout(timer);
  }, [hasFontLoadFinished, isLoadingData]);

  if (!hasFontLoadFinished) return null;
  return (
    // Sheets and dialogs render outside their screen's own boundary.
    <ErrorBoundary>
      <NavigationContainer theme={navigationTheme} {...deepLinkProps}>
        <TouchBlocker>
          <OverlayHost>
            <StorageGate>
              <RootNavigator />
              <CollectionLinksDialog />
            </StorageGate>
          </OverlayHost>
        </TouchBlocker>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
