import { texts } from './texts';

export const notes = texts({ en: {}, es: {} });
