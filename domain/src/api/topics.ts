import { SEES_PRICES, type Requirement } from '../permissions';

/** What can change, and who may hear of it. A change to one job also reaches only those who see that job. */
export const TOPIC_AUDIENCES = {
  /** The rights or company of the person who hears it. */
  me: 'signedIn',
  people: 'signedIn',
  trucks: 'signedIn',
  activity: 'company.manage',
  customers: 'jobs.viewAll',
  /** A job with its addresses, days and assignments. */
  jobs: 'signedIn',
  absences: 'jobs.viewAll',
  notices: 'signedIn',
  catalog: 'jobs.viewAll',
  inventory: 'signedIn',
  notes: 'signedIn',
  media: 'signedIn',
  estimate: SEES_PRICES,
  payments: 'finance',
  clock: 'signedIn',
  contract: ['finance', 'jobs.run', 'company.manage'],
  templates: ['messages', 'company.manage'],
  messages: 'messages',
} satisfies Record<string, Requirement>;

export type Topic = keyof typeof TOPIC_AUDIENCES;
