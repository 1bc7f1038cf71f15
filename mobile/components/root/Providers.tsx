import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ServicesContext } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { createI18n } from '@/locales';
import type { Services } from '@/services';
import type { AppStore } from '@/store';
import { restoreSession } from '@/store/sessionEffects';
import { watchDevice } from '@/store/watchDevice';

interface Props {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

function Translated({ children }: { children: ReactNode }): ReactNode {
  const language = useAppSelector((state) => state.language.chosen);
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

/** Shows its children once what the phone has saved is read back. */
export function Providers({ services, store, children }: Props): ReactNode {
  useEffect(() => watchDevice(store, services.apiUrl), [store, services]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate
          persistor={store.persistor}
          onBeforeLift={() => store.dispatch(restoreSession)}
        >
          <Translated>
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </Translated>
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
}
