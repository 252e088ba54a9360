import type { ActivityEntry } from './api/records/activity';
import type { Company } from './api/records/company';
import { can, SEES_PRICES, type Rights } from './permissions';

export function companyAsSeenBy(person: Rights, company: Company): Company {
  return can(person, SEES_PRICES) ? company : { ...company, taxRateBps: undefined };
}

/** The reason for a void often quotes an amount, so it goes where the amount goes. */
export function activityAsSeenBy(person: Rights, entry: ActivityEntry): ActivityEntry {
  return entry.kind === 'payment_voided' && !can(person, 'finance')
    ? { ...entry, amountCents: undefined, reason: undefined }
    : entry;
}
