import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {useSettings, WelcomeScreen} from '@features/settings';
import {ToastProvider} from '@ui/components';
import {type Services, ServicesContext} from '@core/services';

import {BackgroundTasks} from './BackgroundTasks';
import {ErrorBoundary} from './ErrorBoundary';
import {RootNavigator} from './navigation/RootNavigator';
import {SettingsProvider} from './SettingsProvider';

function AppContent(): ReactElement {
  const hasCompletedWelcome = useSettings(state => state.hasCompletedWelcome);
  return hasCompletedWelcome ? <RootNavigator /> : <WelcomeScreen />;
}

export function App({services}: {services: Services}): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <SettingsProvider>
            <ErrorBoundary>
              <ToastProvider>
                <AppContent />
                <BackgroundTasks />
              </ToastProvider>
            </ErrorBoundary>
          </SettingsProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
