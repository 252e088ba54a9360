import { getCountries } from 'libphonenumber-js/min';
import { z } from 'zod';
import { LANGUAGES } from '../language';
import { taxRateFields } from './billing';
import { editable, field, orBlank, pageable, pageOf } from './fields';
import { problem } from './problems';
import { ACTIVITY_GROUPS, activityEntry } from './records/activity';
import { company } from './records/company';
import { defineRoutes } from './route';

function isTimeZone(timeZone: string): boolean {
  try {
    return /^[a-z]/i.test(timeZone) && Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** Those whose phone numbers can be read. */
export const COUNTRIES: readonly string[] = getCountries();

const code = z.string().trim().toUpperCase();

export const companyFields = z.object({
  name: field.text(100),
  country: code.refine(
    (typed) => COUNTRIES.includes(typed),
    problem({ en: 'Use a country code such as US', es: 'Usa un código de país como US' }),
  ),
  timezone: z
    .string()
    .trim()
    .refine(
      isTimeZone,
      problem({ en: 'Use a zone such as America/New_York', es: 'Usa una zona como America/New_York' }),
    ),
  currency: code.refine(
    (typed) => /^[A-Z]{3}$/.test(typed),
    problem({ en: 'Use a code such as USD', es: 'Usa un código como USD' }),
  ),
  ...taxRateFields.shape,
  phone: orBlank(field.text(40)),
  smsEnabled: z.boolean(),
});

const choice = z.object({ value: z.string(), label: z.string(), hint: z.string() });

export const companyRoutes = defineRoutes({
  getCompany: {
    method: 'GET',
    path: '/company',
    summary: "The company's profile",
    access: 'signedIn',
    reply: company,
    reads: ['me'],
  },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    summary: 'Edit the profile. Time zone and currency are fixed once there is a job.',
    access: 'owner',
    body: companyFields.partial().extend(editable),
    reply: company,
  },
  getCompanyChoices: {
    method: 'GET',
    path: '/company/choices',
    summary: 'Countries with their time zones, and currencies, by name',
    access: 'company.manage',
    query: z.object({ language: z.enum(LANGUAGES).default('en') }),
    reply: z.object({
      countries: z.array(choice.extend({ timezones: z.array(choice) })),
      currencies: z.array(choice),
    }),
  },
  getCompanySetup: {
    method: 'GET',
    path: '/company/setup',
    summary: 'Which first steps the company has taken',
    access: 'company.manage',
    reply: z.object({ hasTruck: z.boolean(), hasPeople: z.boolean(), hasJob: z.boolean() }),
    reads: ['trucks', 'people', 'jobs'],
  },
  listActivity: {
    method: 'GET',
    path: '/activity',
    summary: 'The activity log, newest first. userId finds what a person did, and what was done to them.',
    access: 'company.manage',
    query: z.object({ ...pageable, userId: field.id.optional(), group: z.enum(ACTIVITY_GROUPS).optional() }),
    reply: pageOf(activityEntry),
    reads: ['activity'],
  },
});
