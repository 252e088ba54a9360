import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The one spelling that is stored (+12125550142), or null if this is no phone number. Without +, it is read in `country`. */
export function normalPhone(typed: string, country: string): string | null {
  const phone = parsePhoneNumberFromString(typed, isSupportedCountry(country) ? country : undefined);
  return phone?.isPossible() ? phone.number : null;
}

/** As people in `country` write it. */
export function formatPhone(stored: string, country: string): string {
  const phone = parsePhoneNumberFromString(stored);
  if (!phone) return stored;
  const national = phone.formatNational();
  return normalPhone(national, country) === stored ? national : phone.formatInternational();
}
