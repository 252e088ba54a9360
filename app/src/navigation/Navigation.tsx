import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { DialogHost } from '@/components/Dialog';
import { ActionMenuHost } from '@/device/ActionMenu';
import { useGesturePartsAhead } from '@/gestures/loading';
import { useColors, useScheme } from '@/hooks/useColors';
import { useFetchAhead } from '@/offline/useFetchAhead';
import { Guarded, NotFoundScreen } from './Guarded';
import { HiddenWhenAway, PRESENTATION } from './HiddenWhenAway';
import { Place } from './Place';
import { SCREENS, type ScreenParams } from './screens';
import { TABS } from './tabs';
import { TabsScreen, type TabParams } from './TabsScreen';
import { useHomeOnLostRights } from './useHomeOnLostRights';

type RootParams = Pick<ScreenParams, keyof ScreenParams> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NotFound: undefined;
};

const Stack = createNativeStackNavigator<RootParams>();
type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

const pathsOf = (table: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, path]));

const linking: LinkingOptions<RootParams> = {
  prefixes: ['walkboard://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { ...pathsOf(SCREENS), Tabs: { screens: pathsOf(TABS) }, NotFound: '*' },
  },
};

export function Navigation() {
  const colors = useColors();
  const dark = useScheme() === 'dark';
  const root = useNavigationContainerRef<RootParams>();
  useFetchAhead();
  useGesturePartsAhead();
  useHomeOnLostRights(root);

  return (
    <NavigationContainer
      ref={root}
      linking={linking}
      documentTitle={{ formatter: (options) => [options?.title, 'Walkboard'].filter(Boolean).join(' · ') }}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
      }}
    >
      <StatusBar style="light" />
      <ActionMenuHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false, presentation: PRESENTATION }}
          screenLayout={({ children }) => (
            <HiddenWhenAway>
              <Place role="main">{children}</Place>
            </HiddenWhenAway>
          )}
        >
          <Stack.Screen name="Tabs" component={TabsScreen} />
          {Object.entries(SCREENS).map(([name, entry]) => (
            <Stack.Screen key={name} name={name as keyof ScreenParams}>
              {() => <Guarded entry={entry} />}
            </Stack.Screen>
          ))}
          <Stack.Screen name="NotFound" component={NotFoundScreen} />
        </Stack.Navigator>
      </ActionMenuHost>
      <DialogHost />
    </NavigationContainer>
  );
}
