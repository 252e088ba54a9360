import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TabHeader } from '@/components/Header';
import { useCan } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { Guarded } from './Guarded';
import { HiddenWhenAway } from './HiddenWhenAway';
import { paneHistory } from './paneHistory';
import { TabBar } from './TabBar';
import { TABS, type TabName } from './tabs';

export type TabParams = Record<TabName, Record<string, string | undefined> | undefined>;

const Tabs = createBottomTabNavigator<TabParams>();

export function TabsScreen() {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const isOffice = useCan('jobs.viewAll');
  // A link to a missing tab opens the first. Crews have no Today at all, so its link leads them to My Jobs.
  const first: TabName = isOffice ? 'Today' : 'MyJobs';
  const names = [
    first,
    ...(Object.keys(TABS) as TabName[]).filter((name) => name !== first && name !== 'Today'),
  ];
  const isAboveBar = isOffice && !hasRail;
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={paneHistory}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      layout={({ state, children }) => (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <TabHeader section={t(`shell.tab.${state.routes[state.index]?.name as TabName}`)} />
          {children}
        </KeyboardAvoidingView>
      )}
    >
      {names.map((name) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(`shell.tab.${name}`) }}>
          {() => (
            <HiddenWhenAway>
              <SafeAreaView
                edges={isAboveBar ? ['left', 'right'] : ['left', 'right', 'bottom']}
                style={styles.fill}
              >
                <Guarded entry={TABS[name]} />
              </SafeAreaView>
            </HiddenWhenAway>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
