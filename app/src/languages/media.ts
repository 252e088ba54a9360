import { texts } from './texts';

export const media = texts({ en: {}, es: {} });
