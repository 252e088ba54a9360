import { texts } from './texts';

export const dispatch = texts({
  en: { reason: { off: 'Off', sick: 'Sick', shop: 'In the shop' } },
  es: { reason: { off: 'Día libre', sick: 'Enfermedad', shop: 'En el taller' } },
});
