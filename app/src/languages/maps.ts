import { texts } from './texts';

export const maps = texts({
  en: {
    previous: 'Day before',
    next: 'Day after',
    unavailable: 'The map is not available. Here are the addresses.',
    noKey: 'The map is not available until the server has a Yandex Maps key. Here are the addresses.',
    unplaced: 'Not on the map, for lack of coordinates: {{lines}}',
    nonePlaced:
      'No map yet: these addresses have no coordinates. Paste a link from a maps app under Edit job.',
    unplacedJobs: 'Without coordinates',
  },
  es: {
    previous: 'Día anterior',
    next: 'Día siguiente',
    unavailable: 'El mapa no está disponible. Estas son las direcciones.',
    noKey: 'Al servidor le falta la clave de Yandex Maps para mostrar el mapa. Estas son las direcciones.',
    unplaced: 'Sin coordenadas, y por eso fuera del mapa: {{lines}}',
    nonePlaced:
      'Aún no hay mapa: estas direcciones no tienen coordenadas. Pega un enlace de una app de mapas al editar el trabajo.',
    unplacedJobs: 'Sin coordenadas',
  },
});
