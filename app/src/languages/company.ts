import { texts } from './texts';

export const company = texts({ en: {}, es: {} });
