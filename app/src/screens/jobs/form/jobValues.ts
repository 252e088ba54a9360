import { customerFields } from '@walkboard/domain/api/customers';
import { orBlank } from '@walkboard/domain/api/fields';
import { addressFields, moveFields } from '@walkboard/domain/api/jobs';
import { problem } from '@walkboard/domain/api/problems';
import type { Address, Job } from '@walkboard/domain/api/records/job';
import { NO_WINDOW } from '@walkboard/domain/arrival';
import { parseCoordinates } from '@walkboard/domain/coordinates';
import { z } from 'zod';
import { arrivalSchema, arrivalValuesOf, windowOf } from './arrivalValues';

const NO_POINT = problem({
  en: 'Paste a point such as 40.7128, -74.0060, or a full map link. A shortened link holds no point.',
  es: 'Pega un punto como 40.7128, -74.0060 o un enlace de mapa completo. Un enlace acortado no trae el punto.',
});

/** An address that is left wholly blank is not saved. */
const addressRow = addressFields
  .extend({
    line: orBlank(addressFields.shape.line),
    coordinates: z
      .string()
      .trim()
      .refine((pasted) => !pasted || parseCoordinates(pasted), NO_POINT),
  })
  .refine(
    ({ line, floor, access, accessNote, coordinates }) =>
      line ?? !(floor !== null || access || accessNote || coordinates),
    problem(
      { en: 'Enter the address, or clear its details', es: 'Escribe la dirección o borra sus detalles' },
      'line',
    ),
  );

export const jobSchema = arrivalSchema.safeExtend({
  ...moveFields.shape,
  /** Null for a new customer. */
  customerId: z.string().nullable(),
  customer: customerFields,
  addresses: z.array(addressRow),
});
export type JobValues = z.output<typeof jobSchema>;

export function blankAddress(kind: Address['kind']): JobValues['addresses'][number] {
  return { kind, line: '', floor: null, access: null, accessNote: '', coordinates: '' };
}

/** The form always has a place for the origin and the destination. */
function addressRowsOf(addresses: Address[]): JobValues['addresses'] {
  const missing = (kind: Address['kind']) =>
    addresses.some((each) => each.kind === kind) ? [] : [blankAddress(kind)];
  const rows = addresses.map(({ jobId, lat, lng, ...fields }) => ({
    ...fields,
    coordinates: lat === null ? '' : `${lat}, ${lng}`,
  }));
  return [...missing('origin'), ...rows, ...missing('destination')];
}

export function customerValuesOf(customer?: Job['customer']) {
  return {
    customerId: customer?.id ?? null,
    customer: { name: customer?.name ?? '', phone: customer?.phone ?? '', email: customer?.email ?? '' },
  };
}

/** Without a job, the values of a new one. */
export function jobValuesOf(job: Job | undefined, zone: string): JobValues {
  return {
    ...customerValuesOf(job?.customer),
    ...arrivalValuesOf(job ?? NO_WINDOW, zone),
    status: job?.status ?? 'lead',
    moveSize: job?.moveSize ?? null,
    volumeCuFt: job?.volumeCuFt ?? null,
    moversCount: job?.moversCount ?? null,
    estHours: job?.estHours ?? null,
    packing: job?.packing ?? false,
    addresses: addressRowsOf(job?.addresses ?? []),
  };
}

export function bodyOf(values: JobValues, zone: string) {
  const { date, from, to, customerId, customer, addresses, ...fields } = values;
  return {
    ...fields,
    ...windowOf(values, zone),
    ...(customerId ? { customerId } : { customer }),
    addresses: addresses.flatMap(({ id, kind, line, floor, access, accessNote, coordinates }) =>
      line ? { id, kind, line, floor, access, accessNote, ...parseCoordinates(coordinates) } : [],
    ),
  };
}

type Body = ReturnType<typeof bodyOf>;

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The route is saved whole, so each address that was left alone in the form is sent as it is stored by now. */
function mergedRoute(opened: Body['addresses'], typed: Body['addresses'], stored: Body['addresses']) {
  const route = typed.flatMap((address) =>
    opened.some((each) => isSame(each, address)) ? stored.filter(({ id }) => id === address.id) : address,
  );
  for (const [place, address] of stored.entries())
    if (!opened.some(({ id }) => id === address.id)) route.splice(place, 0, address);
  return route;
}

/** What a PATCH of `job` carries. Several inputs make up the window and the addresses, so whole bodies are compared. */
export function changesOf(job: Job, opened: JobValues, typed: JobValues, zone: string): Partial<Body> {
  const [before, after] = [bodyOf(opened, zone), bodyOf(typed, zone)];
  const was: Record<string, unknown> = before;
  const changes: Partial<Body> = Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !isSame(value, was[name])),
  );
  const stored = bodyOf(jobValuesOf(job, zone), zone).addresses;
  return {
    ...changes,
    addresses: changes.addresses && mergedRoute(before.addresses, after.addresses, stored),
  };
}
