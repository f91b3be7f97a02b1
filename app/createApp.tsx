import '@/global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Recovery } from '@/components/page/Recovery';
import { Dialog } from '@/components/ui/Dialog';
import { Toast } from '@/components/ui/Toast';
import { colors } from '@/constants/tokens';
import { DialogProvider } from '@/context/DialogContext';
import { FormatProvider } from '@/context/FormatContext';
import { GarageProvider } from '@/context/GarageContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { ToastProvider } from '@/context/ToastContext';
import { TodayProvider } from '@/context/TodayContext';
import type { Services } from '@/services';

import { Navigator } from './Navigator';

/** The whole app, on the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
  // The first screen hides it, once the store has been read.
  void preventAutoHideAsync();

  return function Leeway(): ReactNode {
    return (
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{ backgroundColor: colors.canvas }}
      >
        <StatusBar style="light" />
        <ErrorBoundary
          onError={(error) => services.crashReporter.record(error, 'render-failed')}
          fallbackRender={({ resetErrorBoundary }) => (
            <Recovery title="Something went wrong" onRetry={resetErrorBoundary} />
          )}
        >
          <ServicesProvider services={services}>
            <KeyboardProvider>
              <Providers>
                <Navigator />
              </Providers>
            </KeyboardProvider>
          </ServicesProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    );
  };
}

function Providers({ children }: { children: ReactNode }): ReactNode {
  return (
    <GarageProvider
      renderFailure={(retry) => (
        <Recovery title="Your garage could not be opened" onRetry={retry} />
      )}
    >
      <TodayProvider>
        <FormatProvider>
          <ToastProvider render={(toast, serial) => <Toast key={serial} {...toast} />}>
            <DialogProvider render={(prompt, answer) => <Dialog {...prompt} onAnswer={answer} />}>
              {children}
            </DialogProvider>
          </ToastProvider>
        </FormatProvider>
      </TodayProvider>
    </GarageProvider>
  );
}
