import { z } from 'zod';
import { LANGUAGES } from '../language';
import { field, out } from './fields';
import { problem } from './problems';
import { company, user } from './records/company';
import { defineRoutes } from './route';

export const CODE_LENGTH = 6;

const code = z
  .string()
  .max(40)
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .refine(
    (digits) => /^\d+$/.test(digits) && digits.length === CODE_LENGTH,
    problem({ en: `The code has ${CODE_LENGTH} digits`, es: `El código tiene ${CODE_LENGTH} dígitos` }),
  );

const me = z.object({ user, company });
export type Me = z.output<typeof me>;

/** Leaves room for a hundred people who sign in from one warehouse, and mistype. */
const SIGN_INS_PER_MINUTE = 600;

export const authRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a sign-in code, by SMS where the company has that on, unless channel asks for email',
    access: 'public',
    perMinute: SIGN_INS_PER_MINUTE,
    body: z.object({ email: field.email, channel: z.literal('email').optional() }),
    reply: z.object({ channel: z.enum(['email', 'sms']) }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a sign-in code for a token',
    access: 'public',
    perMinute: SIGN_INS_PER_MINUTE,
    body: z.object({ email: field.email, code, deviceName: field.anyText(100).optional() }),
    reply: me.extend({ token: z.string() }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this sign-in',
    access: 'signedIn',
    reply: out.done,
  },
  createSocketToken: {
    method: 'POST',
    path: '/auth/socket-token',
    summary: 'Get a one-minute token that opens the socket and nothing else',
    access: 'signedIn',
    reply: z.object({ token: z.string() }),
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in person and their company',
    access: 'signedIn',
    reply: me,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Choose the language of the mails and texts that one gets',
    access: 'signedIn',
    body: z.object({ language: z.enum(LANGUAGES) }),
    reply: me,
  },
});
