import { useNavigation } from '@react-navigation/native';
import { isOn, isPerson, settledCrews, type Board } from '@walkboard/domain/dispatch/board';
import { pickList, type Candidate } from '@walkboard/domain/dispatch/ranking';
import { isOfficeRole } from '@walkboard/domain/permissions';
import { driverOf } from '@walkboard/domain/plan/crewRoles';
import { emptyCrew } from '@walkboard/domain/plan/crews';
import { matchesSearch } from '@walkboard/domain/text';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Segmented } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/form/Field';
import { SearchBox } from '@/components/form/SearchBox';
import { Row, Stack } from '@/components/Layout';
import { List } from '@/components/List';
import { NotLoaded, type Loadable } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { useCan } from '@/hooks/useAccount';
import { CandidateRow } from './CandidateRow';
import { DayScale } from './DayBar';
import type { CrewDraft } from './useCrewDraft';
import { useCrewTitles } from './useCrewTitles';

export const SEARCH_FROM = 8;

const KINDS = {
  trucks: { icon: 'bus-outline', form: 'TruckForm' },
  people: { icon: 'people-outline', form: 'PersonForm' },
} as const;

interface Props {
  kind: keyof typeof KINDS;
  /** It has no tab over it to name it. */
  titled: boolean;
  query: Loadable<Board>;
  draft: CrewDraft;
  onPick: (id: string) => void;
}

/** The company's trucks or people, each free or busy for the hours of the crew that is being filled. */
export function Picker(props: Props) {
  const board = props.query.data;
  return board ? <Offers {...props} board={board} /> : <NotLoaded query={props.query} />;
}

function Offers({ kind, titled, query, board, draft, onPick }: Props & { board: Board }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayAdd = useCan('company.manage');
  const crewTitles = useCrewTitles();
  const [typed, setTyped] = useState('');

  const { active } = draft;
  const crews = crewTitles(settledCrews(board, draft.crews));
  // A second truck starts a crew of its own, at the day's hours.
  const { start, end } = kind === 'trucks' && active.truckId ? board.day : active;
  const filling = useMemo(
    () => ({ ...emptyCrew(board.day), id: active.id, start, end }),
    [board.day, active.id, start, end],
  );
  // Only the hours count, so neither a pick nor a typed letter ranks 200 people again.
  const all = useMemo(() => pickList(board, filling, board[kind]), [board, filling, kind]);
  const found = all.filter(({ holder }) =>
    matchesSearch(
      isPerson(holder) ? `${holder.name} ${t(`common.role.${holder.role}`)}` : holder.name,
      typed,
    ),
  );
  const isSearchable = all.length >= SEARCH_FROM || typed !== '';

  const hasOnlyOffice = kind === 'people' && board.people.every(({ role }) => isOfficeRole(role));
  const empty = {
    icon: KINDS[kind].icon,
    title: t(`dispatch.empty.${kind}`),
    hint: t(mayAdd ? `dispatch.empty.${kind}Hint` : 'dispatch.empty.askManager'),
    action: mayAdd && {
      label: t(`dispatch.empty.${kind}Add`),
      onPress: () => navigation.navigate(KINDS[kind].form, {}),
    },
  };

  function placeOf({ id }: Candidate) {
    const on = crews.filter((crew) => isOn(crew, id));
    const own = on.find((crew) => crew.id === active.id);
    if (kind === 'trucks') return { checked: on.length > 0 };
    if (!own) return { checked: false, place: on[0] && t('dispatch.row.onCrew', { crew: on[0].title }) };
    const roles = [
      own.leadId === id && t('dispatch.row.leads'),
      driverOf(own) === id && t('dispatch.row.drives'),
    ];
    return { checked: true, place: roles.filter(Boolean).join(' · ') };
  }

  return (
    <Stack role="group" aria-label={t(`dispatch.step.${kind}`)} gap={0} grow>
      {(titled || isSearchable) && (
        <Row gap={16} style={[styles.bar, styles.top]}>
          {titled && (
            <Stack gap={0}>
              <Text role="heading" variant="heading">
                {t(`dispatch.step.${kind}`)}
              </Text>
              <Text variant="small">
                {t('dispatch.freeOf', {
                  free: all.filter(({ obstacles }) => obstacles.length === 0).length,
                  all: all.length,
                })}
              </Text>
            </Stack>
          )}
          <Stack grow>
            {isSearchable && (
              <SearchBox label={t(`dispatch.search.${kind}`)} value={typed} onChange={setTyped} />
            )}
          </Stack>
        </Row>
      )}
      {kind === 'people' && crews.length > 1 && (
        <Stack style={styles.bar}>
          <Field label={t('dispatch.addingTo')}>
            <Segmented
              label={t('dispatch.addingTo')}
              options={crews.map(({ id, title }) => ({ value: id, label: title }))}
              value={active.id}
              onChange={draft.activate}
            />
          </Field>
        </Stack>
      )}
      {found.length > 0 && <DayScale board={board} wanted={filling} />}
      <List
        query={{ ...query, data: found }}
        filtered={all.length > 0}
        renderItem={(candidate) => (
          <CandidateRow
            board={board}
            crew={filling}
            candidate={candidate}
            {...placeOf(candidate)}
            onPress={() => onPick(candidate.id)}
          />
        )}
        empty={empty}
        header={hasOnlyOffice && <EmptyState {...empty} />}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 16, paddingTop: 12 },
  top: { minHeight: 58 },
});
