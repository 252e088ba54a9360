import { texts } from './texts';

export const calendar = texts({ en: {}, es: {} });
