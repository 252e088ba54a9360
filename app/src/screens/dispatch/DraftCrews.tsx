import { settledCrews, troublesOf, type Board, type Crew } from '@walkboard/domain/dispatch/board';
import { isBlank, takeOff } from '@walkboard/domain/dispatch/draft';
import type { Suggestion } from '@walkboard/domain/dispatch/suggestCrew';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button, IconButton, type Action } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Page } from '@/components/Screen';
import { MenuSheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { CrewCard, type Member } from './CrewCard';
import { HoursSheet } from './HoursSheet';
import { StartLaterButton } from './StartLaterButton';
import type { CrewDraft } from './useCrewDraft';
import { useCrewTitles } from './useCrewTitles';

interface Props {
  board: Board;
  draft: CrewDraft;
  /** Missing where both pickers are in view already. */
  onOpenPicker?: (kind: 'trucks' | 'people') => void;
}

function SuggestionNotice({ takenOff, unfilled }: Suggestion) {
  const { t } = useTranslation();
  const sentences = [
    ...(takenOff.length > 0 ? [t('dispatch.takenOff', { names: takenOff.join(', ') })] : []),
    ...(unfilled.length > 0
      ? unfilled.map((gap) => t(`dispatch.unfilled.${gap}`))
      : [t('dispatch.suggested')]),
  ];
  return <Banner tone={unfilled.length > 0 ? 'warning' : 'good'} text={sentences.join(' ')} />;
}

/** The day as it would be saved, with each crew's hours, lead and driver to change. */
export function DraftCrews({ board, draft, onOpenPicker }: Props) {
  const { t } = useTranslation();
  const [hoursOfId, setHoursOfId] = useState<string>();
  const crews = useCrewTitles()(settledCrews(board, draft.crews));
  const hoursOf = crews.find(({ id }) => id === hoursOfId);
  const hasPicks = !crews.every(isBlank);
  const clashes = crews.flatMap((crew) => troublesOf(board, crew).clashes);
  // A clash that comes about after a suggestion outdates its notice.
  const offersSwap = clashes.length > 0 && !draft.suggestion?.unfilled.includes('loadedTruck');

  function actionsFor(crew: Crew, { id, isTruck }: Member): Action[] {
    const giveRole = (role: 'leadId' | 'driverId') => () =>
      draft.editCrew(crew.id, (each) => ({ ...each, [role]: id }));
    const canDrive = board.people.some((person) => person.id === id && person.canDrive);
    const actions: (Action | false)[] = [
      !isTruck &&
        crew.leadId !== id && {
          label: t('dispatch.makeLead'),
          icon: 'star-outline',
          onPress: giveRole('leadId'),
        },
      !isTruck &&
        crew.truckId !== null &&
        crew.driverId !== id && {
          label: t(canDrive ? 'dispatch.makeDriver' : 'dispatch.makeDriverAnyway'),
          icon: 'key-outline',
          onPress: giveRole('driverId'),
        },
      {
        label: t('dispatch.takeOff'),
        icon: 'remove-circle-outline',
        danger: true,
        onPress: () => {
          draft.editCrew(crew.id, (each) => takeOff(each, id));
          draft.activate(crew.id);
        },
      },
    ];
    return actions.filter((action) => action !== false);
  }

  function pickFor(crew: Crew, kind: 'trucks' | 'people') {
    draft.activate(crew.id);
    onOpenPicker?.(kind);
  }

  return (
    <Page>
      {offersSwap && <Banner icon="flash-outline" text={t('dispatch.swapHint')} />}
      {clashes.some(({ kind }) => kind === 'overrun') && <StartLaterButton board={board} />}
      {!offersSwap && draft.suggestion && <SuggestionNotice {...draft.suggestion} />}
      {crews.map((crew) => (
        <CrewCard
          key={crew.id}
          crew={crew}
          selected={crews.length > 1 && crew.id === draft.active.id}
          {...troublesOf(board, crew)}
          menuFor={(member, onClose) => (
            <MenuSheet title={member.name} actions={actionsFor(crew, member)} onClose={onClose} />
          )}
          onChangeHours={() => setHoursOfId(crew.id)}
        >
          {(onOpenPicker ?? crews.length > 1) && (
            <Row justify="space-between">
              <Button
                kind="outlined"
                size="small"
                icon="person-add-outline"
                label={t('dispatch.addPeople')}
                name={`${t('dispatch.addPeople')}: ${crew.title}`}
                onPress={() => pickFor(crew, 'people')}
              />
              {hasPicks && (
                <IconButton
                  danger
                  icon="trash-outline"
                  label={t('dispatch.removeCrew', { crew: crew.title })}
                  onPress={() => draft.removeCrew(crew.id)}
                />
              )}
            </Row>
          )}
        </CrewCard>
      ))}
      {!hasPicks && (
        <Text variant="small" align="center">
          {t('dispatch.howTo')}
        </Text>
      )}
      <Row wrap gap={0} justify="center">
        {onOpenPicker && (
          <Button
            kind="plain"
            size="small"
            icon="add"
            label={t('dispatch.addTruck')}
            onPress={() => onOpenPicker('trucks')}
          />
        )}
        {!crews.some(isBlank) && (
          <Button
            kind="plain"
            size="small"
            icon="add"
            label={t('dispatch.addTruckless')}
            onPress={() => pickFor(draft.addCrew(null), 'people')}
          />
        )}
      </Row>
      {hoursOf && (
        <HoursSheet
          board={board}
          crew={hoursOf}
          onChange={(hours) => draft.editCrew(hoursOf.id, (each) => ({ ...each, ...hours }))}
          onClose={() => setHoursOfId(undefined)}
        />
      )}
    </Page>
  );
}
