import type { Company } from './api/records/company';
import type { Address, Job } from './api/records/job';
import { formatsFor } from './formats';
import type { Language, Words } from './language';
import { lineAmount, totalsOf } from './money';
import { fillPlaceholders, JOB_PLACEHOLDERS, jobValues } from './placeholders';

export const CONTRACT_PLACEHOLDERS = [
  ...JOB_PLACEHOLDERS,
  'company',
  'job',
  'origin',
  'destination',
  'charges',
] as const;

export const DEFAULT_CONTRACT: Words = {
  en: `Moving agreement, job #{job}

{company} will move the goods of {customer} on {date} (arrival {window}).

From: {origin}
To: {destination}

{charges}
Total: {total}

1. Any further work or materials are agreed with the crew and added to the total.

2. Payment is due when the move is finished, unless agreed otherwise in writing.

3. The customer carries cash, jewelry, medicines and papers personally, and tells the crew about anything fragile or dangerous.

4. The customer checks both homes before the crew leaves, and reports any loss or damage to {company} in writing.

This agreement is not a bill of lading.`,
  es: `Contrato de mudanza, trabajo #{job}

{company} trasladará los bienes de {customer} el {date} (llegada: {window}).

Origen: {origin}
Destino: {destination}

{charges}
Total: {total}

1. Cualquier trabajo o material adicional se acuerda con el equipo y se suma al total.

2. El pago se hace al terminar la mudanza, salvo otro acuerdo por escrito.

3. El cliente lleva consigo dinero, joyas, medicinas y documentos, y avisa al equipo de todo lo frágil o peligroso.

4. El cliente revisa ambas viviendas antes de que el equipo se vaya, y comunica por escrito a {company} cualquier pérdida o daño.

Este contrato no es un conocimiento de embarque.`,
};

const TAX: Words = { en: 'Tax', es: 'Impuesto' };
const NOT_SET: Words = { en: 'to be agreed', es: 'por acordar' };
const NO_CHARGES: Words = { en: 'No charges are listed yet.', es: 'Aún no hay cargos detallados.' };

export interface Prices {
  lines: readonly { label: string; qty: number; unitCents: number; taxable: boolean }[];
  taxRateBps: number;
}

/** Multipart forms turn each line break into CRLF. So a contract only ever holds LF, and gets it back on arrival. */
export function withPlainBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** The text that a customer reads. It is the same on the server and on every device, whatever their language or zone. */
export function fillContract(
  template: { body: string; language: Language },
  company: Company,
  job: Job,
  { lines, taxRateBps }: Prices,
): string {
  const { body, language } = template;
  const formats = formatsFor(company, language);
  const { taxCents, totalCents } = totalsOf(lines, taxRateBps);
  const charges = lines.map(
    (line) =>
      `${line.label}: ${formats.number(line.qty)} × ${formats.money(line.unitCents)} = ${formats.money(lineAmount(line))}`,
  );
  if (taxCents > 0) charges.push(`${TAX[language]}: ${formats.money(taxCents)}`);
  const placesOf = (kind: Address['kind']) =>
    job.addresses.flatMap((address) => (address.kind === kind ? address.line : [])).join('; ');

  const values: Record<(typeof CONTRACT_PLACEHOLDERS)[number], string | null> = {
    ...jobValues(job, lines.length > 0 ? totalCents : null, formats),
    // With its year: a contract is read long after the move.
    date: job.arrivalStart && formats.datePart(formats.dateOf(job.arrivalStart), { dateStyle: 'long' }),
    company: company.name,
    job: String(job.number),
    origin: placesOf('origin'),
    destination: placesOf('destination'),
    charges: charges.join('\n') || NO_CHARGES[language],
  };
  const written = Object.entries(values).map(([name, value]) => [name, value || NOT_SET[language]] as const);
  return withPlainBreaks(fillPlaceholders(body, Object.fromEntries(written)));
}
