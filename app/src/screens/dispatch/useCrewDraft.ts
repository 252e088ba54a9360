import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { isOn, type Board, type Crew } from '@walkboard/domain/dispatch/board';
import { isBlank, seat, takeOff, withCrew } from '@walkboard/domain/dispatch/draft';
import { suggestCrew, type Suggestion } from '@walkboard/domain/dispatch/suggestCrew';
import { crewsVersion, emptyCrew } from '@walkboard/domain/plan/crews';
import { moveDay } from '@walkboard/domain/plan/moves';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useNewId } from '@/hooks/useNewId';

interface Edit {
  day: JobDay;
  /** The stored crews from which the choosing began. */
  base: Crew[];
  crews: Crew[];
  /** Set from a suggestion until the next choice. */
  suggestion?: Suggestion;
}

const versionOf = (crews: readonly Crew[]) => crewsVersion(crews.filter((crew) => !isBlank(crew)));

/** Unsaved crews follow their day as stored ones do, should someone move it meanwhile. */
function followingDay(edit: Edit, day: JobDay): Edit {
  const moved = (assignments: Crew[]) => moveDay({ days: [edit.day], assignments }, day.id, day).assignments;
  return { ...edit, day, base: moved(edit.base), crews: moved(edit.crews) };
}

/** A day's crews while they are being chosen. They mirror what is stored until a choice differs from it. */
export function useCrewDraft(job: Job, day: JobDay) {
  const [kept, setKept] = useState<Edit>();
  const [activeId, setActiveId] = useState<string>();
  const firstCrew = { id: useNewId(), ...emptyCrew(day) };

  const stored = crewsOf(job, day.id);
  const edit = kept && followingDay(kept, day);
  const isDirty = !!edit && versionOf(edit.crews) !== versionOf(edit.base);
  const isBehind = !!edit && versionOf(edit.base) !== versionOf(stored);
  const current: Edit = edit && (isDirty || !isBehind) ? edit : { day, base: stored, crews: stored };
  const active = current.crews.find(({ id }) => id === activeId) ?? current.crews[0] ?? firstCrew;
  const crews = withCrew(current.crews, active);

  const change = (next: Crew[], suggestion?: Suggestion) => setKept({ ...current, crews: next, suggestion });
  const update = (crew: Crew) =>
    change(withCrew(crews, crew).filter((each) => each !== crew || !isBlank(crew) || crews.length === 1));

  function addCrew(truckId: string | null) {
    const crew = { id: randomUUID(), ...emptyCrew(day), truckId };
    change([...crews.filter((each) => !isBlank(each)), crew]);
    setActiveId(crew.id);
    return crew;
  }

  return {
    crews,
    /** The crew that picked people join. */
    active,
    isDirty,
    /** Someone else has saved this day since the choosing began. */
    isOutdated: isDirty && isBehind,
    suggestion: current.suggestion,
    activate: setActiveId,
    addCrew,
    discard: () => setKept(undefined),
    removeCrew: (crewId: string) => change(crews.filter(({ id }) => id !== crewId)),
    editCrew: (crewId: string, edited: (crew: Crew) => Crew) =>
      crews.filter(({ id }) => id === crewId).forEach((crew) => update(edited(crew))),

    togglePerson: (userId: string) =>
      isOn(active, userId)
        ? change(withCrew(crews, takeOff(active, userId)))
        : change(seat(crews, active, userId)),

    /** Gives the crew that got the truck. People whose truck is taken off stay together, ready for the next. */
    toggleTruck: (truckId: string): Crew | undefined => {
      const holding = crews.find((crew) => crew.truckId === truckId);
      if (!holding && active.truckId) return addCrew(truckId);
      const crew = holding ? takeOff(holding, truckId) : { ...active, truckId };
      update(crew);
      setActiveId(crew.id);
      return holding ? undefined : crew;
    },

    suggest: (board: Board) => {
      const suggestion = suggestCrew(board, crews, randomUUID);
      change(suggestion.crews, suggestion);
    },
  };
}

export type CrewDraft = ReturnType<typeof useCrewDraft>;
