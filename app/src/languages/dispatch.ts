import { texts } from './texts';

export const dispatch = texts({ en: {}, es: {} });
