import type { Input } from '@walkboard/domain/api/routes';
import { addDays, addMinutes, fromWallClock, nowInstant, toWallClock } from '@walkboard/domain/time';
import type { Demo } from './demo';
import { demoPlace } from './places';

const CUSTOMERS = `Margaret Okafor, Daniel Rosen, Priya Raman, Thomas Whitaker, Hannah Lindqvist, Wei Zhang,
  Gabriela Souza, Peter Kowalczyk, Aisha Rahman, Colin Fitzgerald, Naomi Feldman, Andre Baptiste, Yuki Morimoto,
  Claire Dubois, Samuel Adeyemi, Rachel Goldberg, Vikram Mehta, Erin O'Connell, Nikos Pappas, Lauren Bianchi,
  José Álvarez, Beatrice Hollis, Min-jun Park, Harbor Light Dental, Fatima El-Sayed, Owen Gallagher, Simone Carter,
  Arjun Kapoor, Elena Petrova, Malcolm Reid, Inés Navarro, Jonah Weiss, Grace Thornton, Kwame Mensah, Alice Nguyen,
  Stefan Novak, Maya Brooks, Fieldstone Architects, Rosa Delgado, Henry Ashford, Leila Farahani, Patrick Doyle,
  Chloe Bernstein, Emmanuel Pierre, Sophie Lambert, Ravi Iyer, Joanna Kim, Walter Brandt, Camille Rivers,
  Isaac Mandel, Teresa Marino, Dylan Foster, Amara Eze, Nathan Cole, Lucía Ferrer, Graham Ellison`.split(
  /,\s+/,
);

const SIZES = [
  { moveSize: '2 bedrooms', volumeCuFt: 750, moversCount: 3, estHours: 5 },
  { moveSize: '3 bedrooms', volumeCuFt: 1250, moversCount: 4, estHours: 7 },
  { moveSize: '1 bedroom', volumeCuFt: 420, moversCount: 2, estHours: 4 },
  { moveSize: 'Studio', volumeCuFt: 280, moversCount: 2, estHours: 3 },
  { moveSize: '2 bedrooms', volumeCuFt: 800, moversCount: 3, estHours: 5.5 },
];
const OFFICE = { moveSize: 'Small office', volumeCuFt: 700, moversCount: 3, estHours: 4 };
const ARRIVALS = ['08:00', '08:30', '09:00', '13:00'];
const AREA_CODES = ['917', '646', '718', '347'];
const [FIRST_DAY, LAST_DAY] = [-10, 14];

interface Slot {
  /** Days from today. A lead that has named no date has none. */
  offset?: number;
  time?: string;
  status: 'lead' | 'estimated' | 'booked' | 'cancelled';
}

const inTurn = <Item>(items: Item[], index: number) => items[index % items.length]!;

/** The near days are booked solid; further out, more is still being sold. */
function slotsOf(offset: number): Slot[] {
  if (offset === 0 || offset === 1) return ARRIVALS.map((time) => ({ offset, time, status: 'booked' }));
  const first: Slot = { offset, time: '08:00', status: 'booked' };
  const second: Slot = { ...first, time: offset % 2 === 0 ? '09:00' : '13:00' };
  if (offset < 3) return [first, second];
  if (offset === 3) return [first, { ...second, status: 'cancelled' }];
  const slots: Slot[] = [
    first,
    { ...second, status: inTurn(['estimated', 'booked', 'estimated', 'lead'], offset) },
  ];
  return offset % 3 === 1 ? [...slots, { status: 'lead' }] : slots;
}

function customerAt(index: number) {
  const name = inTurn(CUSTOMERS, index);
  const mailbox = name.normalize('NFD').toLowerCase().replaceAll(' ', '.');
  return {
    name,
    phone: `${inTurn(AREA_CODES, index)} 555-01${40 + index}`,
    email: index % 7 === 5 ? null : `${mailbox.replace(/[^a-z.]/g, '')}@example.com`,
  };
}

function addressesAt(index: number): Input<'createJob'>['body']['addresses'] {
  const unlocated = index % 8 === 6 && { lat: null, lng: null };
  return [
    { kind: 'origin', ...demoPlace(index) },
    ...(index % 10 === 1 ? [{ kind: 'stop' as const, ...demoPlace(index + 6) }] : []),
    { kind: 'destination', ...demoPlace(index + 11 + Math.floor(index / 12)), ...unlocated },
  ];
}

export async function addJobs({ owner, jobs }: Demo): Promise<void> {
  const zone = owner.company.timezone;
  const today = toWallClock(nowInstant(), zone).date;
  const slots = Array.from({ length: LAST_DAY - FIRST_DAY + 1 }, (_, day) => slotsOf(FIRST_DAY + day)).flat();

  for (const [index, { offset = 0, time, status }] of slots.entries()) {
    const customer = customerAt(index);
    const arrivalStart = time && fromWallClock(addDays(today, offset), time, zone);
    const job = await owner.call('createJob', {
      body: {
        // Once the names run out, earlier customers come back.
        customerId: jobs[index - CUSTOMERS.length]?.customerId,
        customer,
        status: status === 'cancelled' ? 'booked' : status,
        ...(/Dental|Architects/.test(customer.name) ? OFFICE : inTurn(SIZES, index)),
        packing: index % 4 === 1,
        arrivalStart,
        arrivalEnd: arrivalStart && addMinutes(arrivalStart, 60),
        addresses: addressesAt(index),
      },
    });
    jobs.push(
      status === 'cancelled'
        ? await owner.call('updateJob', { params: { id: job.id }, body: { status } })
        : job,
    );
  }
}
