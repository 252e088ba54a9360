import { texts } from './texts';

export const myJobs = texts({ en: {}, es: {} });
