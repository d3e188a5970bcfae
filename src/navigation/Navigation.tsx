import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { memo, use, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { loadIcons } from '@/components/ui/Icon';
import { challengeScreens, ChallengesHome } from '@/features/challenges';
import { characterScreens, CharacterTab } from '@/features/character';
import { climbScreens, ClimbTab } from '@/features/climb';
import { cragScreens } from '@/features/crag';
import { crewScreens, CrewTab } from '@/features/crew';
import { editorScreens } from '@/features/editor';
import { LogbookTab } from '@/features/logbook';
import { offlineScreens } from '@/features/offline';
import { settingsScreens } from '@/features/settings';
import { SignInScreen } from '@/features/signin';
import { linkTo } from '@/lib/links';
import { useTheme } from '@/lib/theme';
import { AccountContext } from '@/services/context';
import { Overlays } from './Overlays';
import { rootRouter } from './rootRouter';
import { TabBar } from './TabBar';

loadIcons();

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Climb: { screen: ClimbTab, linking: '' },
    Logbook: { screen: LogbookTab, linking: 'logbook' },
    Crew: { screen: CrewTab, linking: 'crews' },
    Challenges: { screen: ChallengesHome, linking: 'challenges' },
    Character: { screen: CharacterTab, linking: 'character' },
  },
});

const useIsSignedIn = () => use(AccountContext) !== null;
const useIsSignedOut = () => !useIsSignedIn();

const RootStack = createNativeStackNavigator({
  // Holds a link that arrived before sign-in, and opens it once its screen exists.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  UNSTABLE_router: rootRouter,
  layout: ({ children }) => <Overlays>{children}</Overlays>,
  screenOptions: { headerShown: false },
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs,
        ...climbScreens,
        ...cragScreens,
        ...editorScreens,
        ...characterScreens,
        ...crewScreens,
        ...challengeScreens,
        ...settingsScreens,
        ...offlineScreens,
      },
    },
    SignedOut: { if: useIsSignedOut, screens: { SignIn: { screen: SignInScreen, linking: 'sign-in' } } },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is how the library learns the routes
  interface RootNavigator extends RootStackType {}
}

const StaticNavigation = createStaticNavigation(RootStack);

const LINKING = { enabled: true, prefixes: [linkTo(''), createURL('/')] };

const signedOutQueries = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } });

export const Navigation = memo(function Navigation({ onReady }: { onReady(): void }) {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.page, card: colors.card, primary: colors.accent },
    };
  }, [scheme, colors]);
  return (
    <QueryClientProvider client={use(AccountContext)?.queries ?? signedOutQueries}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StaticNavigation
            linking={LINKING}
            theme={theme}
            documentTitle={{ enabled: false }}
            onReady={onReady}
          />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </QueryClientProvider>
  );
});
