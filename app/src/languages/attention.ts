import { texts } from './texts';

export const attention = texts({ en: {}, es: {} });
