import type { Address } from '@walkboard/domain/api/records/job';
import { phoneSystem } from './phoneSystem';

/** Opens the device's maps app at the stored point, or without one at a search for the address. */
export function mapsLink({ line, lat, lng }: Pick<Address, 'line' | 'lat' | 'lng'>): string {
  // Android ends a label at its first bracket.
  const words = encodeURIComponent(line).replaceAll('(', '%28').replaceAll(')', '%29');
  const point = lat !== null && lng !== null && `${lat},${lng}`;
  if (phoneSystem === 'ios') return `https://maps.apple.com/?q=${words}${point ? `&ll=${point}` : ''}`;
  if (phoneSystem === 'android') return point ? `geo:${point}?q=${point}(${words})` : `geo:0,0?q=${words}`;
  return `https://yandex.com/maps/?${point ? `pt=${lng},${lat}&z=17` : `text=${words}`}`;
}
