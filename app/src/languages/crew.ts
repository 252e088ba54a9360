import { texts } from './texts';

export const crew = texts({ en: {}, es: {} });
