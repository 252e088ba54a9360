import { texts } from './texts';

export const plan = texts({
  en: {
    busy: {
      assignment: 'Busy: job #{{number}}, {{time}}',
      overnight: 'Loaded overnight: job #{{number}}, until {{time}}',
      overrun: 'Running late: job #{{number}}, due to end {{time}}',
      off: 'Off: {{time}}',
      sick: 'Sick: {{time}}',
      shop: 'In the shop: {{time}}',
      allDay: 'all day',
    },
    conflict: {
      title_one: '{{count}} conflict',
      title_other: '{{count}} conflicts',
      message_one: 'If you go ahead, it stays marked until it is settled.',
      message_other: 'If you go ahead, they stay marked until they are settled.',
      assignAnyway: 'Assign anyway',
      saveAnyway: 'Save anyway',
    },
  },
  es: {
    busy: {
      assignment: 'Ocupado: trabajo #{{number}}, {{time}}',
      overnight: 'Cargado de noche: trabajo #{{number}}, hasta el {{time}}',
      overrun: 'Con retraso: trabajo #{{number}}, fin previsto {{time}}',
      off: 'Ausente: {{time}}',
      sick: 'Enfermo: {{time}}',
      shop: 'En el taller: {{time}}',
      allDay: 'todo el día',
    },
    conflict: {
      title_one: '{{count}} conflicto',
      title_other: '{{count}} conflictos',
      message_one: 'Si continúas, quedará marcado hasta que se resuelva.',
      message_other: 'Si continúas, quedarán marcados hasta que se resuelvan.',
      assignAnyway: 'Asignar igualmente',
      saveAnyway: 'Guardar igualmente',
    },
  },
});
