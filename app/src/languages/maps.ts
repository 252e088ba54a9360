import { texts } from './texts';

export const maps = texts({ en: {}, es: {} });
