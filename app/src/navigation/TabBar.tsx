import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { can } from '@walkboard/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/theme';
import { useHasOwnJobs } from '@/hooks/api/myJobs';
import { useMe } from '@/hooks/useAccount';
import { themedStyles } from '@/hooks/useColors';
import { useLayout } from '@/hooks/useLayout';
import { NO_PANES } from './panes';
import { TABS, type TabName } from './tabs';

const PLACES_ON_BAR = 5;
const BAR_HEIGHT = 64;

function TabButton({
  label,
  icon,
  active,
  onPress,
}: {
  label: string;
  icon: IconName;
  active: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const color = active ? 'accent' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={active}
      onPress={onPress}
      style={[styles.tab, !useLayout().hasRail && styles.shared]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant={active ? 'tag' : 'caption'} color={color} align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View style={[styles.dot, active && styles.activeDot]} />
    </Touchable>
  );
}

/** The tabs that this person may open: a rail on a wide screen, else a bar whose last place opens the rest. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useMe();
  const { hasRail } = useLayout();
  const hasOwnJobs = useHasOwnJobs();
  const [moreOpen, setMoreOpen] = useState(false);

  const current = state.routes[state.index]?.name as TabName;
  const names = (state.routeNames as TabName[]).filter(
    (name) => can(user, TABS[name].needs) && (name !== 'MyJobs' || hasOwnJobs),
  );
  const more = hasRail || names.length <= PLACES_ON_BAR ? [] : names.slice(PLACES_ON_BAR - 1);
  if (names.length < 2) return null;

  function open(name: TabName) {
    setMoreOpen(false);
    // Another press on the open tab leads back to its own list.
    if (name === current) navigation.dispatch(CommonActions.setParams(NO_PANES));
    else navigation.navigate(name, undefined, { merge: true });
  }

  const buttons = names
    .filter((name) => !more.includes(name))
    .map((name) => (
      <TabButton
        key={name}
        label={t(`shell.tab.${name}`)}
        icon={TABS[name].icon}
        active={name === current}
        onPress={() => open(name)}
      />
    ));

  if (hasRail) {
    return (
      <View style={[styles.rail, { paddingLeft: insets.left, paddingBottom: insets.bottom }]}>
        <ScrollView role="tablist" contentContainerStyle={styles.railTabs}>
          {buttons}
        </ScrollView>
      </View>
    );
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {buttons}
      {more.length > 0 && (
        <TabButton
          label={t('shell.more')}
          icon={moreOpen ? 'chevron-down' : 'chevron-up'}
          active={more.includes(current)}
          onPress={() => setMoreOpen(true)}
        />
      )}
      {moreOpen && (
        <Overlay clear label={t('shell.more')} place="bottom" onClose={() => setMoreOpen(false)}>
          <View
            style={[
              styles.bubble,
              { marginBottom: BAR_HEIGHT + insets.bottom + 10, marginRight: insets.right + 12 },
            ]}
          >
            <View style={styles.pointer} />
            {more.map((name) => (
              <Touchable key={name} onPress={() => open(name)} style={styles.bubbleRow}>
                <Icon name={TABS[name].icon} size={22} />
                <Text variant={name === current ? 'strong' : 'body'} color="title">
                  {t(`shell.tab.${name}`)}
                </Text>
              </Touchable>
            ))}
          </View>
        </Overlay>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.page },
  rail: { borderRightWidth: 1, borderColor: colors.rule, backgroundColor: colors.page },
  railTabs: { width: 88, paddingVertical: 8, paddingHorizontal: 4, gap: 4 },
  tab: {
    minHeight: BAR_HEIGHT,
    paddingTop: 8,
    paddingBottom: 4,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shared: { flex: 1 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.round },
  activeDot: { backgroundColor: colors.accent },
  bubble: {
    alignSelf: 'flex-end',
    minWidth: 200,
    paddingVertical: 4,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.raised,
    boxShadow: `0 2px 20px ${colors.shadow}`,
  },
  pointer: {
    position: 'absolute',
    right: 20,
    bottom: -6,
    width: 14,
    height: 14,
    backgroundColor: colors.raised,
    transform: [{ rotate: '45deg' }],
  },
  bubbleRow: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingHorizontal: 16 },
}));
