import { LANGUAGES } from '@walkboard/domain/language';
import { createInstance } from 'i18next';
import { attention } from './attention';
import { billing } from './billing';
import { calendar } from './calendar';
import { common } from './common';
import { company } from './company';
import { crew } from './crew';
import { customers } from './customers';
import { dispatch } from './dispatch';
import { inventory } from './inventory';
import { jobs } from './jobs';
import { maps } from './maps';
import { media } from './media';
import { messages } from './messages';
import { myJobs } from './myJobs';
import { notes } from './notes';
import { pending } from './pending';
import { plan } from './plan';
import { shell } from './shell';
import { signIn } from './signIn';

const FEATURES = {
  attention,
  billing,
  calendar,
  common,
  company,
  crew,
  customers,
  dispatch,
  inventory,
  jobs,
  maps,
  media,
  messages,
  myJobs,
  notes,
  pending,
  plan,
  shell,
  signIn,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof FEATURES]: (typeof FEATURES)[Feature]['en'] } };
    strictKeyChecks: true;
  }
}

const resources = LANGUAGES.map((language) => {
  const translation = Object.fromEntries(
    Object.entries(FEATURES).map(([name, both]) => [name, both[language]]),
  );
  return [language, { translation }] as const;
});

export const i18n = createInstance();

// React shows text as text, so nothing needs escaping.
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: Object.fromEntries(resources),
  interpolation: { escapeValue: false },
});
