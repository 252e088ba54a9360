const ZONES = [
  'America/New_York',
  'America/Phoenix',
  'America/St_Johns',
  'America/Santiago',
  'Pacific/Honolulu',
  'Europe/London',
  'Asia/Calcutta',
  'Australia/Lord_Howe',
  'UTC',
];
/** The clocks of one of those zones change on each of these dates. */
const CHANGES = [
  '2025-03-09',
  '2025-03-30',
  '2025-04-06',
  '2025-09-07',
  '2025-10-05',
  '2025-10-26',
  '2025-11-02',
];
const COMPANY = { country: 'US', timezone: 'America/New_York', currency: 'USD' };

function times() {
  const { datesSpan, fromWallClock, toWallClock } = require('@walkboard/domain/time');
  return ZONES.flatMap((zone) =>
    CHANGES.flatMap((date) =>
      ['00:00', '01:30', '02:15', '06:30', '15:45', '23:59'].map((time) => [
        zone,
        fromWallClock(date, time, zone),
        toWallClock(`${date}T${time}:00.000Z`, zone),
        datesSpan(date, 1, zone),
      ]),
    ),
  );
}

function texts(language) {
  const formats = require('@walkboard/domain/formats').formatsFor(COMPANY, language, 'America/Denver');
  const parts = [
    { weekday: 'short' },
    { day: 'numeric' },
    { month: 'short' },
    { weekday: 'long', month: 'short', day: 'numeric' },
    { dateStyle: 'medium' },
    { dateStyle: 'long' },
  ];
  return {
    money: [0, -5, 1999, 100_500, 123_456_789, Number.MAX_SAFE_INTEGER].map(formats.money),
    numbers: [0, 1.15, 12_345.6785].map(formats.number),
    moments: ['2025-01-08T17:05:00.000Z', '2025-07-04T04:05:00.000Z'].map(formats.dateTime),
    parts: parts.map((options) => formats.datePart('2025-01-08', options)),
  };
}

const results = () => ({ times: times(), en: texts('en'), es: texts('es') });
let onServer, onPhone;

beforeAll(() => {
  onServer = results();
  for (const lacking of ['Locale', 'PluralRules', 'supportedValuesOf']) delete Intl[lacking];
  jest.resetModules();
  require('@/device/polyfills');
  onPhone = results();
});

test("the phone's Intl is the polyfilled one", () => {
  expect([Intl.DateTimeFormat.polyfilled, Intl.NumberFormat.polyfilled]).toEqual([true, true]);
});

test('wall clocks and instants are those of the server, across changes of the clocks', () => {
  expect(onPhone.times).toEqual(onServer.times);
});

test.each(['en', 'es'])('dates, times, numbers and money read as on the server, in %s', (language) => {
  expect(onPhone[language]).toEqual(onServer[language]);
});

test('money keeps the cents that a floating-point number would lose', () => {
  expect(onPhone.en.money.at(-1)).toBe('$90,071,992,547,409.91');
});

test('the company form tells a zone from a mistyped one', () => {
  const { timezone } = require('@walkboard/domain/api/company').companyFields.shape;
  expect(ZONES.filter((zone) => !timezone.safeParse(zone).success)).toEqual([]);
  expect(timezone.safeParse('America/New_Yrok').success).toBe(false);
});

test('plurals are chosen in both languages', () => {
  const { i18n } = require('@/languages/i18n');
  expect(i18n.t('media.refused', { count: 1 })).toBe('This file was not added');
  expect(i18n.t('media.refused', { count: 1, lng: 'es' })).toBe('Este archivo no se añadió');
  expect(i18n.t('media.refused', { count: 2, lng: 'es' })).toMatch(/archivos/);
});
