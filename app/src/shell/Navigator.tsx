import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'jotai';
import { type ComponentType, type ReactNode, useContext, useMemo } from 'react';
import { AccountContext } from '../data/account';
import { WelcomeScreen } from '../features/accounts';
import { DeleteAccountScreen } from '../features/privacy';
import { ProfileSetupScreen } from '../features/profiles';
import type { RouteParams } from '../navigation/routes';
import { useMotionMs, usePalette, useScheme } from '../ui';
import { DialogHost } from '../ui/overlays/DialogHost';
import { subscribeToDeepLinks } from './deep-links';
import { features } from './features';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const screens = features.flatMap((feature) => feature.screens ?? []);

type AppLinking = LinkingOptions<RouteParams & Record<'Welcome' | 'ProfileSetup', undefined>>;

const linkRoutes: AppLinking = {
  prefixes: ['expatsocial://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      ProfileSetup: 'setup',
      Tabs: { screens: { Discover: '', People: 'people', Events: 'events', Feed: 'feed', Chats: 'chats' } },
      ...Object.fromEntries(screens.flatMap(({ name, path }) => (path ? [[name, path]] : []))),
    },
  },
};

/** Links, including the one that launched the app, are delivered only once their screens exist. */
function useLinking(hasMemberScreens: boolean): AppLinking {
  const store = useStore();
  return useMemo(
    () => ({
      ...linkRoutes,
      getInitialURL: () => null,
      subscribe: (listener) => (hasMemberScreens ? subscribeToDeepLinks(store, listener) : undefined),
    }),
    [store, hasMemberScreens],
  );
}

// The key removes DeleteAccount from the stack when setup ends, although members have a screen of that name.
const setupScreens = (
  <Stack.Group navigationKey="setup">
    <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

const memberScreens = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    {screens.map(({ name, component }) => (
      <Stack.Screen key={name} name={name} component={component as ComponentType} />
    ))}
  </>
);

export function Navigator(): ReactNode {
  const account = useContext(AccountContext);
  const linking = useLinking(account?.hasProfile ?? false);
  const { background } = usePalette();
  const dark = useScheme() === 'dark';
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <DialogHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: useMotionMs() === 0 ? 'none' : 'default' }}
        >
          {!account && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
          {account?.hasProfile === false && setupScreens}
          {account?.hasProfile && memberScreens}
        </Stack.Navigator>
        {account?.hasProfile &&
          features.map(({ Companion }, index) => Companion && <Companion key={index} />)}
      </DialogHost>
    </NavigationContainer>
  );
}
