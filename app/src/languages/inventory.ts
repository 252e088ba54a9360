import { texts } from './texts';

export const inventory = texts({ en: {}, es: {} });
