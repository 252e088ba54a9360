import type { NamedCrew } from '@walkboard/domain/dispatch/board';
import { holderOf } from '@walkboard/domain/plan/clashes';
import { driverOf } from '@walkboard/domain/plan/crewRoles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilledCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon, type IconName } from '@/components/Icon';
import { Row, Rule, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TAP } from '@/constants/theme';
import { useHoursText } from '../plan/useHoursText';
import { TroubleChips, type Troubles } from './TroubleChips';

/** A crew's truck, or one of its people. */
export interface Member {
  id: string;
  name: string;
  isTruck: boolean;
}

interface Props extends Partial<Troubles> {
  crew: NamedCrew;
  selected?: boolean;
  /** Its hours are shown over it already. */
  hidesHours?: boolean;
  /** What a tap on a member opens. */
  menuFor?: (member: Member, onClose: () => void) => ReactNode;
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
  advisories = [],
  hidesHours,
  menuFor,
  badgeFor,
  onChangeHours,
  children,
}: Props) {
  const { t } = useTranslation();
  const hours = useHoursText()(crew);
  const [menuOf, setMenuOf] = useState<Member>();
  const truck = crew.truckId ? { id: crew.truckId, name: crew.truckName ?? '', isTruck: true } : undefined;
  const people = crew.userIds.map((id, index) => ({ id, name: crew.userNames[index] ?? '', isTruck: false }));
  const opening = (member?: Member) => menuFor && member && (() => setMenuOf(member));
  const chipsOf = ({ id }: Member) => (
    <TroubleChips
      crew={crew}
      clashes={clashes.filter((span) => holderOf(span) === id)}
      advisories={advisories.filter(({ span }) => holderOf(span) === id)}
    />
  );

  return (
    <FilledCard selected={selected}>
      <View style={styles.lines}>
        <Line icon="bus-outline" onPress={opening(truck)}>
          <Text variant="strong" color={truck ? 'title' : 'quiet'}>
            {truck?.name ?? t('dispatch.noTruck')}
          </Text>
          {truck && chipsOf(truck)}
        </Line>
        {!hidesHours && (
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
        )}
        <View style={styles.rule}>
          <Rule />
        </View>
        {people.map((person) => (
          <Line key={person.id} icon="person-outline" onPress={opening(person)}>
            <Row wrap style={styles.tags}>
              <Text>{person.name}</Text>
              {crew.leadId === person.id && <Chip tone="info" label={t('dispatch.lead')} />}
              {driverOf(crew) === person.id && <Chip tone="info" label={t('dispatch.driver')} />}
              {badgeFor?.(person.id)}
            </Row>
            {chipsOf(person)}
          </Line>
        ))}
        {people.length === 0 && (
          <Line icon="person-outline">
            <Text variant="small">{t('dispatch.nobodyYet')}</Text>
          </Line>
        )}
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
      {menuOf && menuFor?.(menuOf, () => setMenuOf(undefined))}
    </FilledCard>
  );
}

const styles = StyleSheet.create({
  lines: { marginVertical: -8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  tappable: { minHeight: TAP, paddingVertical: 8 },
  rule: { paddingVertical: 4 },
  // Brings a round button's icon in line with those of the rows.
  actions: { paddingVertical: 8, marginRight: -12 },
  tags: { rowGap: 4 },
});
