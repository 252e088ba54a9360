import type { Words } from '@walkboard/domain/language';

/** Thrown to answer `{ code, message, ...details }`. The app shows the message as it is, so write it for people. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly words: Words,
    readonly details: object = {},
  ) {
    super(words.en);
  }
}

/** A 400 that names its fields, so that a form can show each problem beside its own. */
export class Invalid extends Refusal {
  constructor(readonly fields: Record<string, Words>) {
    const list = (language: keyof Words) =>
      Object.entries(fields)
        .map(([name, words]) => `${name}: ${words[language]}`)
        .join('; ');
    super(400, 'invalid', { en: list('en'), es: list('es') });
  }
}

export const invalid = (field: string, words: Words) => new Invalid({ [field]: words });

export const signedOut = () =>
  new Refusal(401, 'signed_out', { en: 'Sign in to go on.', es: 'Inicia sesión para continuar.' });

export const deactivated = () =>
  new Refusal(
    401,
    'signed_out',
    {
      en: 'Your account was deactivated. If that is a mistake, ask your office.',
      es: 'Tu cuenta se desactivó. Si es un error, habla con tu oficina.',
    },
    { deactivated: true },
  );

export const forbidden = (words?: Words) =>
  new Refusal(
    403,
    'forbidden',
    words ?? { en: 'Your role does not allow this.', es: 'Tu rol no permite hacer esto.' },
  );

export const companyInactive = () =>
  new Refusal(403, 'company_inactive', {
    en: "This company's account is not active. Please contact its owner.",
    es: 'La cuenta de esta empresa no está activa. Habla con su propietario.',
  });

export const notFound = () =>
  new Refusal(404, 'not_found', {
    en: 'This does not exist, or you cannot see it.',
    es: 'Esto no existe o no puedes verlo.',
  });

export const idInUse = () =>
  new Refusal(409, 'id_in_use', {
    en: 'This id belongs to another record.',
    es: 'Este id pertenece a otro registro.',
  });
