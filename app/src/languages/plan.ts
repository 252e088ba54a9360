import { texts } from './texts';

export const plan = texts({ en: {}, es: {} });
