import type { Conflict } from '@walkboard/domain/api/plan';
import { invalid, Refusal } from '../http/refusal';

export function busy(conflicts: Conflict[]) {
  const names = [...new Set(conflicts.map(({ name }) => name))].join(', ');
  const words = { en: `Not free at that time: ${names}.`, es: `Sin disponibilidad a esa hora: ${names}.` };
  return new Refusal(409, 'conflict', words, { conflicts });
}

export const inactive = (field: string, name: string) =>
  invalid(field, {
    en: `${name} is inactive and cannot be assigned`,
    es: `${name} está de baja y no se puede asignar`,
  });

export const crewsChanged = () =>
  new Refusal(409, 'stale_write', {
    en: "Someone changed this day's crews meanwhile. Check them, and save again if yours should stand.",
    es: 'Alguien cambió entretanto los equipos de este día. Revísalos y guarda de nuevo si deben quedar los tuyos.',
  });

export const jobClosed = () =>
  new Refusal(409, 'job_closed', {
    en: 'This job is closed, so it cannot be planned.',
    es: 'Este trabajo está cerrado y ya no se puede planificar.',
  });

export const lastDay = () =>
  new Refusal(409, 'last_day', {
    en: 'A job with an arrival window keeps at least one day. Reschedule or cancel it instead.',
    es: 'Un trabajo con horario de llegada conserva al menos un día. Reprográmalo o cancélalo.',
  });

export const notScheduled = () =>
  new Refusal(409, 'not_scheduled', {
    en: 'This job has no date yet. Give it an arrival window first.',
    es: 'Este trabajo aún no tiene fecha. Ponle primero un horario de llegada.',
  });

export const planFull = (most: number, what: { en: string; es: string }) =>
  new Refusal(409, 'plan_full', {
    en: `There can be at most ${most} ${what.en}.`,
    es: `Puede haber como máximo ${most} ${what.es}.`,
  });
