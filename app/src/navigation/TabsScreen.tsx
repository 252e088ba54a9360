import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { TabHeader } from '@/components/Header';
import { useCan } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { Guarded } from './Guarded';
import { HiddenWhenAway } from './HiddenWhenAway';
import { paneHistory } from './paneHistory';
import { useClosePane } from './panes';
import { TabBar } from './TabBar';
import { TABS, type TabName } from './tabs';
import { useEscape } from './useEscape';
import { usePaneAsScreen } from './usePaneAsScreen';

export type TabParams = Record<TabName, Record<string, string | undefined> | undefined>;

const Tabs = createBottomTabNavigator<TabParams>();

const EDGES: Edge[] = ['left', 'right', 'bottom'];

/** The tab bar keeps clear of its own edge of the screen, and the header of the top. */
function TabPage({ name, barAt }: { name: TabName; barAt: Edge | undefined }) {
  useEscape(useClosePane());
  usePaneAsScreen(name === 'MyJobs' ? 'crew' : 'office');
  return (
    <HiddenWhenAway>
      <SafeAreaView edges={EDGES.filter((edge) => edge !== barAt)} style={styles.fill}>
        <Guarded entry={TABS[name]} />
      </SafeAreaView>
    </HiddenWhenAway>
  );
}

export function TabsScreen() {
  const { t } = useTranslation();
  const barAt = useLayout().hasRail ? 'left' : 'bottom';
  const isOffice = useCan('jobs.viewAll');
  // A link to a missing tab opens the first. Crews have no Today at all, so its link leads them to My Jobs.
  const first: TabName = isOffice ? 'Today' : 'MyJobs';
  const names = [
    first,
    ...(Object.keys(TABS) as TabName[]).filter((name) => name !== first && name !== 'Today'),
  ];
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={paneHistory}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: barAt }}
      layout={({ state, children }) => (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <TabHeader section={t(`shell.tab.${state.routes[state.index]?.name as TabName}`)} />
          {children}
        </KeyboardAvoidingView>
      )}
    >
      {names.map((name) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(`shell.tab.${name}`) }}>
          {() => <TabPage name={name} barAt={isOffice ? barAt : undefined} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
