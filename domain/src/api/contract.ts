import { z } from 'zod';
import { CONTRACT_PLACEHOLDERS, withPlainBreaks } from '../contract';
import { LANGUAGES } from '../language';
import { SEES_PRICES } from '../permissions';
import { textWithPlaceholders } from '../placeholders';
import { creatable, editable, field, out } from './fields';
import { linkQuery } from './media';
import { problem } from './problems';
import { defineRoutes } from './route';

const LONGEST_TEMPLATE = 30_000;
const MOST_VARIABLES = 200;
/** Room for the longest template, filled with the longest estimate. */
const LONGEST_CONTRACT = 200_000;

export const contractTextFields = z.object({
  body: textWithPlaceholders(LONGEST_TEMPLATE, CONTRACT_PLACEHOLDERS).refine(
    (text) => text.split('{').length - 1 <= MOST_VARIABLES,
    problem({
      en: `Use at most ${MOST_VARIABLES} variables`,
      es: `Usa como máximo ${MOST_VARIABLES} variables`,
    }),
  ),
  language: z.enum(LANGUAGES),
});

/** Checked as other text is, but never trimmed. */
const exactText = z
  .string()
  .max(LONGEST_CONTRACT)
  .refine(
    (text) => field.text(LONGEST_CONTRACT).safeParse(text).success,
    problem({ en: 'Send the text that the customer read', es: 'Envía el texto que leyó el cliente' }),
  )
  .transform(withPlainBreaks);

export const signatureFields = z.object({
  ...creatable,
  signerName: field.text(200),
  /** The text as it stands now, if not given. */
  bodyText: exactText.optional(),
  signedAt: field.instant.optional(),
});

const template = z.object({ body: z.string(), language: z.enum(LANGUAGES) });
const contractText = template.extend({ updatedAt: out.instant });
export type ContractText = z.output<typeof contractText>;

const signedContract = z.object({
  id: out.id,
  jobId: out.id,
  bodyText: z.string(),
  signerName: z.string(),
  /** Null for a sender who has been taken off the job. */
  signatureUrl: z.string().nullable(),
  signedAt: out.instant,
  /** It arrived after its job was closed out or cancelled. */
  late: z.boolean(),
});
export type SignedContract = z.output<typeof signedContract>;

const unsignedContract = signedContract.extend({
  id: z.null(),
  signerName: z.null(),
  signatureUrl: z.null(),
  signedAt: z.null(),
  /** So that a device with no signal can fill in the extras that it still holds. */
  template,
});

export const contractRoutes = defineRoutes({
  getContractText: {
    method: 'GET',
    path: '/contract-text',
    summary: "The company's contract text, or the default",
    access: 'company.manage',
    reply: contractText,
    reads: ['contract'],
  },
  updateContractText: {
    method: 'PATCH',
    path: '/contract-text',
    summary: 'Edit the contract text. Signed contracts keep theirs.',
    access: 'company.manage',
    body: contractTextFields.partial().extend(editable),
    reply: contractText,
  },
  getContract: {
    method: 'GET',
    path: '/jobs/:id/contract',
    summary: 'The text to sign, or the first signed contract that arrived, with any later ones in `others`',
    access: SEES_PRICES,
    reply: z.union([signedContract.extend({ others: z.array(signedContract) }), unsignedContract]),
    reads: ['contract', 'estimate', 'jobs', 'customers', 'me'],
  },
  signContract: {
    method: 'POST',
    path: '/jobs/:id/contract/signature',
    summary: 'Store a signature (PNG or JPEG) with the exact text that the customer read',
    access: 'jobs.run',
    upload: signatureFields,
    reply: signedContract,
    status: 201,
  },
  getSignatureFile: {
    method: 'GET',
    path: '/contracts/:id/signature',
    summary: "What a contract's `signatureUrl` leads to",
    access: 'public',
    query: linkQuery.pick({ link: true }),
    reply: 'image/png',
  },
});
