import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../app/createServices';
import { startServices } from '../app/startServices';
import { ServicesContext } from '../app/useServices';
import { ToastHost } from './components';
import { ErrorBoundary } from './ErrorBoundary';
import { colors, useThemeFonts } from './theme';

interface ServicesRootProps {
  readonly services: Services;
  readonly children: ReactNode;
}

/** Runs the services, and renders `children` once the fonts and the stored session have loaded. */
export function ServicesRoot({ services, children }: ServicesRootProps): ReactElement {
  const areFontsLoaded = useThemeFonts();
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(() => {
    const { restoration, stop } = startServices(services);
    void restoration.then(() => setIsSessionRestored(true));
    return stop;
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <StatusBar style="light" />
            <ErrorBoundary>{areFontsLoaded && isSessionRestored && children}</ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
