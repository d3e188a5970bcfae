import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ThemeContext, useSystemTheme } from './lib/theme';
import { Launch } from './navigation/Launch';
import { AccountContext, ServicesContext } from './services/context';
import type { Services } from './services/ports';
import { useSignedInAccount } from './store/session';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const theme = useSystemTheme();
  const account = useSignedInAccount(services);
  if (account === undefined) return null;
  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>
        <ThemeContext value={theme}>
          <StatusBar />
          <Launch />
        </ThemeContext>
      </AccountContext>
    </ServicesContext>
  );
}
