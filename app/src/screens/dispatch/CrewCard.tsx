import type { BusySpan } from '@walkboard/domain/api/plan';
import type { NamedCrew } from '@walkboard/domain/dispatch/board';
import { holderOf } from '@walkboard/domain/plan/clashes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/components/Button';
import { FilledCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon, type IconName } from '@/components/Icon';
import { Row, Rule, Stack } from '@/components/Layout';
import { MenuSheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TAP } from '@/constants/theme';
import { useHoursText } from '../plan/useHoursText';
import { BusyChips } from './BusyChips';

/** A crew's truck, or one of its people. */
export interface Member {
  id: string;
  name: string;
  isTruck: boolean;
}

interface Props {
  crew: NamedCrew;
  selected?: boolean;
  /** What else holds its truck or people at the same time. */
  clashes?: readonly BusySpan[];
  /** What a tap on a member offers. */
  actionsFor?: (member: Member) => Action[];
  badgeFor?: (userId: string) => ReactNode;
  onChangeHours?: () => void;
  children?: ReactNode;
}

interface LineProps {
  icon: IconName;
  /** Hints at what a tap does. */
  cue?: IconName;
  onPress?: () => void;
  children: ReactNode;
  label?: string;
}

function Line({ icon, cue = 'ellipsis-horizontal', label, onPress, children }: LineProps) {
  const content = (
    <>
      <Icon name={icon} />
      <Stack gap={4} grow>
        {children}
      </Stack>
    </>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.line, styles.tappable]}>
      {content}
      <Icon name={cue} />
    </Touchable>
  );
}

export function CrewCard({
  crew,
  selected,
  clashes = [],
  actionsFor,
  badgeFor,
  onChangeHours,
  children,
}: Props) {
  const { t } = useTranslation();
  const hours = useHoursText()(crew);
  const [menuOf, setMenuOf] = useState<Member>();
  const truck = crew.truckId ? { id: crew.truckId, name: crew.truckName ?? '', isTruck: true } : undefined;
  const people = crew.userIds.map((id, index) => ({ id, name: crew.userNames[index] ?? '', isTruck: false }));
  const opening = (member?: Member) => actionsFor && member && (() => setMenuOf(member));
  const clashesOf = (member?: Member) => clashes.filter((span) => holderOf(span) === member?.id);

  return (
    <FilledCard selected={selected}>
      <View style={styles.lines}>
        <Line icon="bus-outline" onPress={opening(truck)}>
          <Text variant="strong" color={truck ? 'title' : 'quiet'}>
            {truck?.name ?? t('dispatch.noTruck')}
          </Text>
          <BusyChips spans={clashesOf(truck)} />
        </Line>
        <Line
          icon="time-outline"
          cue="create-outline"
          label={`${t('dispatch.hours.change')}: ${hours}`}
          onPress={onChangeHours}
        >
          <Text variant="small" color="text">
            {hours}
          </Text>
        </Line>
        <View style={styles.rule}>
          <Rule />
        </View>
        {people.map((person) => (
          <Line key={person.id} icon="person-outline" onPress={opening(person)}>
            <Row wrap style={styles.tags}>
              <Text>{person.name}</Text>
              {crew.leadId === person.id && <Chip tone="info" label={t('dispatch.lead')} />}
              {truck && crew.driverId === person.id && <Chip tone="info" label={t('dispatch.driver')} />}
              {badgeFor?.(person.id)}
            </Row>
            <BusyChips spans={clashesOf(person)} />
          </Line>
        ))}
        {people.length === 0 && (
          <Line icon="person-outline">
            <Text variant="small">{t('dispatch.nobodyYet')}</Text>
          </Line>
        )}
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
      {menuOf && actionsFor && (
        <MenuSheet title={menuOf.name} actions={actionsFor(menuOf)} onClose={() => setMenuOf(undefined)} />
      )}
    </FilledCard>
  );
}

const styles = StyleSheet.create({
  lines: { marginVertical: -8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  tappable: { minHeight: TAP },
  rule: { paddingVertical: 4 },
  // Brings a round button's icon in line with those of the rows.
  actions: { paddingVertical: 8, marginRight: -12 },
  tags: { rowGap: 4 },
});
