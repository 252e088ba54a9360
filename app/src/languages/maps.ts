import { texts } from './texts';

export const maps = texts({
  en: {
    date: 'Date',
    previous: 'Day before',
    next: 'Day after',
    unavailable: 'The map is not available. Here are the addresses.',
    unplaced: 'Not on the map, for lack of coordinates: {{lines}}',
    unplacedJobs: 'Without coordinates',
    noAddresses: 'No addresses yet',
    noAddressesHint: 'Edit the job to add where it starts and ends.',
    noMoves: 'No moves scheduled',
  },
  es: {
    date: 'Fecha',
    previous: 'Día anterior',
    next: 'Día siguiente',
    unavailable: 'El mapa no está disponible. Estas son las direcciones.',
    unplaced: 'Sin coordenadas, y por eso fuera del mapa: {{lines}}',
    unplacedJobs: 'Sin coordenadas',
    noAddresses: 'Aún no hay direcciones',
    noAddressesHint: 'Edita el trabajo para indicar dónde empieza y termina.',
    noMoves: 'No hay mudanzas programadas',
  },
});
