import { texts } from './texts';

export const billing = texts({ en: {}, es: {} });
