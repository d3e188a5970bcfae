import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ThemeContext, useSystemTheme } from './lib/theme';
import { Launch } from './navigation/Launch';
import { AccountContext, ServicesContext } from './services/context';
import type { Services } from './services/ports';
import { useSession } from './store/session';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const theme = useSystemTheme();
  const session = useSession(services);
  if (!session) return null;
  return (
    <ServicesContext value={services}>
      <AccountContext value={session.account}>
        <ThemeContext value={theme}>
          <StatusBar />
          <Launch isResuming={session.isResuming} />
        </ThemeContext>
      </AccountContext>
    </ServicesContext>
  );
}
