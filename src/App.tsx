import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { DMSans_900Black } from '@expo-google-fonts/dm-sans/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigation } from './navigation/Navigation';
import { AccountContext, ServicesContext } from './services/context';
import type { Services } from './services/ports';
import { useSignedInAccount } from './store/session';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  DMSans_900Black,
  DMMono_500Medium,
  ...Ionicons.font,
};
const signedOutQueries = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } });

export function App({ services }: { services: Services }) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const account = useSignedInAccount(services);
  if (account === undefined || !(fontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>
        <QueryClientProvider client={account?.queries ?? signedOutQueries}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar />
              <Navigation onReady={SplashScreen.hide} />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </AccountContext>
    </ServicesContext>
  );
}
