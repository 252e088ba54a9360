import { texts } from './texts';

export const customers = texts({ en: {}, es: {} });
