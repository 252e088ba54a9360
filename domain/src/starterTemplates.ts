import type { Language } from './language';

const STARTER_TEMPLATES: Record<Language, { name: string; body: string }[]> = {
  en: [
    {
      name: 'Booking confirmed',
      body: 'Hi {customer}, your move is booked for {date}. We arrive {window}. Reply STOP to end texts.',
    },
    {
      name: 'Estimate',
      body: 'Hi {customer}, the estimate for your move is {total}. Reply here to book it, or with any questions.',
    },
    { name: 'On our way', body: 'Hi {customer}, your crew is on the way and arrives {window}.' },
    { name: 'Thank you', body: 'Thank you for moving with us, {customer}. Your total is {total}.' },
  ],
  es: [
    {
      name: 'Reserva confirmada',
      body: 'Hola, {customer}: su mudanza queda reservada para el {date}. Hora de llegada: {window}. Responda STOP para no recibir más mensajes.',
    },
    {
      name: 'Presupuesto',
      body: 'Hola, {customer}: el presupuesto de su mudanza es de {total}. Responda aquí para reservar o si tiene dudas.',
    },
    { name: 'En camino', body: 'Hola, {customer}: su equipo va en camino. Hora de llegada: {window}.' },
    { name: 'Gracias', body: 'Gracias por mudarse con nosotros, {customer}. Su total es de {total}.' },
  ],
};

/** Offered to a company that has no templates yet. Each names the sender, since a text shows only a number. */
export function starterTemplates(companyName: string, language: Language) {
  const sender = companyName.replace(/[{}]/g, '');
  return STARTER_TEMPLATES[language].map(({ name, body }) => ({ name, body: `${sender}: ${body}` }));
}
