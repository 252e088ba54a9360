import type { Company } from './api/records/company';
import { decimalText } from './decimals';
import type { Language } from './language';
import { formatPhone } from './phone';
import { nowInstant, toWallClock, type Instant, type PlainDate } from './time';

type Place = Pick<Company, 'country' | 'timezone' | 'currency'>;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

function dateText(locale: string, options: Intl.DateTimeFormatOptions, at: string): string {
  const key = locale + JSON.stringify(options);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(key, format);
  // Intl writes narrow spaces, which the GSM alphabet lacks.
  return format.format(new Date(at)).replace(/\s/g, ' ');
}

const NO_BREAK_SPACE = '\u00a0';

/** For a text message. One dash or no-break space is outside the GSM alphabet, and would double its cost. */
export const inPlainCharacters = (text: string) => text.replaceAll('–', '-').replaceAll(NO_BREAK_SPACE, ' ');

/**
 * How times, money and numbers are written for a company, on screens and in texts alike. Where a clock in
 * `readerZone` would show another time, the company zone's label is added.
 */
export function formatsFor(
  { country, timezone, currency }: Place,
  language: Language,
  readerZone = timezone,
) {
  const locale = `${language}-${country}`;
  const money = new Intl.NumberFormat(locale, { style: 'currency', currency, minimumFractionDigits: 2 });
  const number = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });

  const datePart = (day: PlainDate, options: Intl.DateTimeFormatOptions) =>
    dateText(locale, { ...options, timeZone: 'UTC' }, day);
  const dateOf = (at: Instant) => toWallClock(at, timezone).date;
  const clock = (at: Instant, timeZoneName?: 'short') =>
    dateText(locale, { timeZone: timezone, hour: 'numeric', minute: '2-digit', timeZoneName }, at).replaceAll(
      ' ',
      NO_BREAK_SPACE,
    );

  function time(at: Instant) {
    const isElsewhere =
      readerZone !== timezone && toWallClock(at, readerZone).time !== toWallClock(at, timezone).time;
    return clock(at, isElsewhere ? 'short' : undefined);
  }

  function date(day: PlainDate) {
    const year = day.startsWith(nowInstant().slice(0, 4)) ? undefined : 'numeric';
    return datePart(day, { weekday: 'short', month: 'short', day: 'numeric', year });
  }

  return {
    /** The company's date at an instant. */
    dateOf,
    /** "Fri, Jan 8", with the year if it is not this one. */
    date,
    datePart,
    /** "9:00 AM", which never wraps. */
    time,
    /** As `time`, never with the zone: for a grid that names the zone once. */
    bareTime: (at: Instant) => clock(at),
    /** "9:00 AM–1:00 PM" */
    hours: (start: Instant, end: Instant | null) =>
      end && end !== start ? `${clock(start)}–${time(end)}` : time(start),
    dateTime: (at: Instant) => `${date(dateOf(at))}, ${time(at)}`,
    /** "2 h 5 min" */
    duration(minutes: number) {
      const [hours, rest] = [Math.floor(Math.round(minutes) / 60), Math.round(minutes) % 60];
      return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`]
        .filter(Boolean)
        .join(' ');
    },
    money: (cents: number) => money.format(decimalText(cents, 2) as `${number}`),
    number: (value: number) => number.format(value),
    phone: (stored: string) => formatPhone(stored, country),
  };
}

export type Formats = ReturnType<typeof formatsFor>;
