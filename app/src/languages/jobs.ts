import { texts } from './texts';

export const jobs = texts({ en: { detail: 'Job details' }, es: { detail: 'Detalles del trabajo' } });
