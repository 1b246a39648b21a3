import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary, ToastHost } from '@/common';
import { createI18n } from '@/localization/createI18n';
import RootNavigator from '@/navigation/RootNavigator';
import { ServicesContext } from '@/services/ServicesContext';
import { createAppStore } from '@/store/createAppStore';
import { watchDeviceState } from '@/store/network/watchDeviceState';
import { restoreSession } from '@/store/session/restoreSession';

export default function App({ services }) {
  const [i18n] = useState(() => createI18n(services.getLocaleTags()));
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    services.apiClient.setLanguage(i18n.resolvedLanguage);
    store.dispatch(restoreSession());
    return watchDeviceState(store.dispatch);
  }, [i18n, services, store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
